import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { api, HOUR_MS, LIMITS, MINUTE_MS } from '@chatpace/contract';
import { expect, test, vi } from 'vitest';
import { announceMessage } from '../../backend/src/services/announce';
import { bareSocket } from '../support/rawSocket';
import { sharedWorld } from '../support/sharedWorld';
import { at, crewOf, photoForm, picture } from '../support/things';

const PER_MINUTE = 150;
const world = sharedWorld({
  env: {
    REQUESTS_PER_MINUTE: `${PER_MINUTE}`,
    FRAMES_PER_MINUTE: `${PER_MINUTE}`,
    SIGN_INS_PER_HOUR: '3',
    PROXY_HOPS: '1',
  },
});

const times = (count, act) => Promise.all(Array.from({ length: count }, act));
const slowedDown = (answers) => answers.filter((answer) => answer.status === 429 || answer.error?.code === 'slow_down');

test('a body past the limit is refused before it is sent', async () => {
  const headers = { 'content-type': 'application/json', 'content-length': LIMITS.bodyBytes + 1 };
  const post = request(`${world.url}/auth/code`, { method: 'POST', headers });
  post.flushHeaders();
  const [response] = await once(post, 'response');
  expect([response.statusCode, (await new Response(response).json()).error.code]).toEqual([413, 'too_large']);
});

test('the longest texts fit in a body and a frame however they are escaped, and one more character is refused', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const post = (length) =>
    maya.attempt(
      api.createRun,
      at(crew, { title: 'Long', startsAt: world.clock.in(HOUR_MS), details: '\x01'.repeat(length) }),
    );
  expect((await post(LIMITS.runDetails)).status).toBe(201);
  expect((await post(LIMITS.runDetails + 1)).body.error.fields).toHaveProperty('details');

  const say = (length) => maya.say(crew.id, '\x01'.repeat(length), { mentions: Array(LIMITS.mentions).fill(maya.id) });
  expect((await say(LIMITS.messageBody)).body).toHaveLength(LIMITS.messageBody);
  await expect(say(LIMITS.messageBody + 1)).rejects.toThrow('invalid');
});

test('a frame past the limit closes its socket, and no other', async () => {
  const maya = await world.person('Maya');
  const [first, second] = await times(2, () => maya.connect());
  first.socket.send('x'.repeat(LIMITS.frameBytes + 1));
  expect(await first.closed).toBe(1009);
  expect((await second.ask({ type: 'ping' })).type).toBe('ack');
});

test('sends past the limit are refused and not stored, counted over a user’s sockets and nobody else’s', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const sockets = await times(2, () => maya.connect());
  const answers = await times(PER_MINUTE + 5, (_, turn) =>
    sockets[turn % 2].ask({ type: 'message.send', id: randomUUID(), conversationId: crew.id, body: 'Again' }),
  );
  expect(slowedDown(answers)).toHaveLength(5);
  expect((await jo.say(crew.id, 'Enough')).seq).toBe(PER_MINUTE + 1);
});

test('requests past the limit are refused with the time to wait, for that user alone', async () => {
  const [maya, jo] = [await world.person('Maya'), await world.person('Jo')];
  const refused = slowedDown(await times(PER_MINUTE + 1, () => maya.fetch('/me')));
  expect(refused).toHaveLength(1);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await refused[0].json()).error.code).toBe('slow_down');
  expect((await jo.fetch('/me')).status).toBe(200);
});

test.each([
  ['pages', PER_MINUTE, '192.0.2.1', () => ['/terms']],
  ['looks at invites', 120, '192.0.2.2', () => ['/i/ABCDEFGHJK']],
  [
    'codes',
    3,
    '192.0.2.3',
    () => ['/delete-account', 'POST', new URLSearchParams({ email: `${randomUUID()}@chatpace.test` })],
  ],
])('a visitor’s %s stop at %i, by the address that the proxy gives', async (_, most, address, make) => {
  function visit(forwardedFor) {
    const [path, method, body] = make();
    return world.visitor.fetch(path, { method, body, headers: { 'x-forwarded-for': forwardedFor } });
  }
  expect(slowedDown(await times(most + 1, (_, claimed) => visit(`198.51.100.${claimed}, ${address}`)))).toHaveLength(1);
  expect((await visit('192.0.2.99')).status).not.toBe(429);
});

const JPEG = await picture().jpeg().toBuffer();

test.each([
  ['uploads', 60, 1, api.uploadPhoto, () => at({ id: randomUUID() }, photoForm(JPEG))],
  ['reports', 20, 60, api.report, ({ id }) => ({ body: { userId: id, reason: 'Rude' } })],
  ['new crews', 100, 1440, api.createCrew, () => ({ body: { name: 'Another' } })],
])('%s stop at %i, and go on after %i minutes', async (_, most, minutes, endpoint, input) => {
  const maya = await world.person('Maya');
  const attempt = () => maya.attempt(endpoint, input(maya));
  expect(slowedDown(await times(most + 1, attempt))).toHaveLength(1);
  world.clock.advance(minutes * MINUTE_MS);
  expect((await attempt()).code).toBeUndefined();
});

test('a user has 20 sockets, and closing one makes room', async () => {
  const maya = await world.person('Maya');
  const [first] = await times(20, () => maya.connect());
  await expect(maya.connect()).rejects.toThrow('4429');
  first.socket.close();
  await expect.poll(() => maya.connect()).toBeDefined();
});

test('a socket that gives no token in 10 seconds is closed', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const { closed } = await bareSocket(world.url);
  vi.advanceTimersByTime(10_000).useRealTimers();
  expect(await closed).toBe(4408);
});

test('a reader that stops reading is dropped, and the rest of the crew carries on', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [reading, stalled] = [await maya.connect(), await jo.connect()];
  const { id } = await reading.say(crew.id, '\x01'.repeat(LIMITS.messageBody));
  stalled.socket.pause();

  const isDropped = () => reading.events.some((event) => event.userId === jo.id && event.online === false);
  // At 24 KB each, well past the server's backlog and the kernel's buffers together.
  for (let sent = 0; sent < 1500 && !isDropped(); sent++) {
    await Promise.all([once(reading.socket, 'message'), announceMessage(world.ctx, id, 'message.updated')]);
  }
  expect(isDropped()).toBe(true);
  stalled.socket.resume();
  expect(await stalled.closed).toBe(1006);
  expect((await reading.say(crew.id, 'Still here')).seq).toBe(2);
});
