import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of one of the test's own servers, whose connections can be cut or made to lose answers. */
export async function openFlakyLink(serverUrl) {
  const sockets = new Set();
  let mode = 'up';

  const proxy = createServer((near) => {
    if (mode === 'down') return near.destroy();
    const far = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => other.destroy());
      socket.on('close', () => sockets.delete(socket) && other.end());
    }
    near.pipe(far);
    far.on('data', (bytes) => mode === 'up' && near.write(bytes));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function down() {
    mode = 'down';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    down,
    up: () => (mode = 'up'),
    /** Requests still arrive, and nothing comes back. Follow it with `down()`. */
    loseAnswers: () => (mode = 'deaf'),
    close() {
      down();
      proxy.close();
    },
  };
}
