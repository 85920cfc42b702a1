import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A loopback proxy in front of the test's own servers, whose connections can be cut, slowed or made to lose answers.
 * `target` is a server's address, or a function that gives one for each connection, or null to refuse it.
 */
export async function openFlakyLink(target) {
  const open = new Set();
  /** What each connection to a server has been sent, and has not yet delivered. */
  const held = new Map();
  let mode = 'up';
  let lagMs;

  const proxy = createServer({ noDelay: true }, (near) => {
    const url = typeof target === 'function' ? target() : target;
    if (mode === 'down' || !url) return near.destroy();
    const far = connect({ host: '127.0.0.1', port: new URL(url).port, noDelay: true });
    let answers = Promise.resolve();
    open.add(near);

    near.on('data', (bytes) => {
      if (mode === 'holding' || held.has(far)) held.set(far, [...(held.get(far) ?? []), bytes]);
      else far.write(bytes);
    });
    far.on('data', (bytes) => {
      if (mode === 'deaf') return;
      answers = Promise.all([answers, lagMs && sleep(lagMs())]).then(() => near.write(bytes));
    });
    near.on('close', () => open.delete(near) && !held.has(far) && far.end());
    far.on('close', () => answers.then(() => near.end()));
    for (const socket of [near, far]) socket.on('error', () => near.destroy());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function down() {
    mode = 'down';
    for (const socket of open) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    down,
    up: () => (mode = 'up'),
    /** Requests still arrive, and nothing comes back. Follow it with `down()`. */
    loseAnswers: () => (mode = 'deaf'),
    /** Delays each answer by `ms()`, so that those on different connections overtake one another. */
    lag: (ms) => (lagMs = ms),
    /** Requests are stuck on their way until `deliverHeld()`, even if their connection is cut meanwhile. */
    holdRequests: () => (mode = 'holding'),
    heldConnections: () => held.size,
    async deliverHeld() {
      const late = [...held];
      held.clear();
      for (const [far, bytes] of late) far.write(Buffer.concat(bytes));
      await sleep(300);
      for (const [far] of late) far.end();
    },
    close() {
      down();
      for (const far of held.keys()) far.destroy();
      proxy.close();
    },
  };
}
