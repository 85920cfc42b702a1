import { ClientEvent, fillPath } from '@chatpace/contract';

// A door is any way into the server: a route or page ("GET /crews/:id"), or a socket event ("message.send").

/** `doors` holds them all once a server has been built with this `prepare`. One GIF stands for the rest. */
export function watchDoors() {
  const doors = new Set(ClientEvent.options.map((event) => event.shape.type.value));
  const prepare = (app) =>
    void app.addHook('onRoute', ({ method, url }) => {
      const path = url.replace(/[\w-]+\.gif$/, 'coffee.gif');
      for (const each of [method].flat()) if (each !== 'HEAD') doors.add(`${each} ${path}`);
    });
  return { doors, prepare };
}

/** Resolves to `{ status, text }`. A form or a Blob is sent as it is, and any other body as JSON. */
export async function knock(caller, door, { params, query, body }) {
  const [method, path] = door.split(' ');
  const ready = body === undefined || [FormData, URLSearchParams, Blob].some((type) => body instanceof type);
  const response = await caller.fetch(`${fillPath(path, params)}?${new URLSearchParams(query)}`, {
    method,
    body: ready ? body : new Blob([JSON.stringify(body)], { type: 'application/json' }),
  });
  return { status: response.status, text: await response.text() };
}
