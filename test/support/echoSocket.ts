/**
 * An in-memory socket server that echoes each client event to everyone as its server event.
 * Its `WebSocket` stands in for the global one.
 */
export function createEchoServer() {
  const clients = new Set();
  const messages = new Map();
  const server = { attempts: 0, reachable: true, silent: false, broadcast, WebSocket: null };
  let rev = 0;

  function broadcast(event) {
    for (const client of clients) client.hear(event);
  }

  function echo({ type, ref: _ref, messageId, ...fields }) {
    const changes = {
      'message.send': ['message.new', { ...fields, seq: rev + 1 }],
      'message.edit': ['message.updated', fields],
      'message.delete': ['message.updated', { body: '', deletedAt: new Date().toISOString() }],
      'reaction.set': ['reaction', { reactions: fields.on ? [{ emoji: fields.emoji }] : [] }],
    };
    if (type === 'typing' || type === 'read') broadcast({ type, ...fields });
    if (!changes[type]) return undefined;
    const message = { ...messages.get(messageId), ...changes[type][1], rev: ++rev };
    messages.set(message.id, message);
    broadcast({ type: changes[type][0], message });
    return message;
  }

  server.WebSocket = class {
    constructor() {
      server.attempts++;
      queueMicrotask(() => (server.reachable ? this.onopen() : this.close()));
    }
    hear(event) {
      if (!server.silent) this.onmessage({ data: JSON.stringify(event) });
    }
    send(data) {
      const frame = JSON.parse(data);
      clients.add(this);
      this.hear(
        frame.type === 'auth' ? { type: 'ready', online: [] } : { type: 'ack', ref: frame.ref, message: echo(frame) },
      );
    }
    close() {
      clients.delete(this);
      this.onclose({ code: 1006 });
    }
  };
  return server;
}
