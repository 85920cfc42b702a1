import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A socket that has not signed in. */
export async function bareSocket(serverUrl) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`);
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, closed };
}

/** A plain socket to the server, signed in and ready, that keeps every event it is sent. */
export async function openSocket(serverUrl, token) {
  const { socket, closed } = await bareSocket(serverUrl);
  const events = [];
  let lastRef = 0;
  socket.setMaxListeners(0);
  socket.on('message', (data) => events.push(JSON.parse(data)));

  /** The first event, past or to come, that matches. */
  async function heard(matches) {
    while (!events.some(matches)) {
      const code = await Promise.race([closed, once(socket, 'message').then(() => null)]);
      if (code && !events.some(matches)) throw new Error(`The socket closed with ${code}`);
    }
    return events.find(matches);
  }

  /** Resolves to the frame's `ack` or `refused`. */
  function ask(frame) {
    const ref = ++lastRef;
    socket.send(JSON.stringify({ ...frame, ref }));
    return heard((event) => event.ref === ref);
  }

  socket.send(JSON.stringify({ type: 'auth', token }));
  await heard((event) => event.type === 'ready');

  return {
    socket,
    events,
    closed,
    heard,
    ask,
    /** Resolves to the stored message, and throws on a refusal. */
    async say(conversationId, body, rest = {}) {
      const answer = await ask({ type: 'message.send', id: randomUUID(), conversationId, body, ...rest });
      if (answer.error) throw new Error(answer.error.code);
      return answer.message;
    },
  };
}
