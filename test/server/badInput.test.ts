import { api, DAY_MS } from '@chatpace/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { knock, watchDoors } from '../support/doors';
import { bareSocket } from '../support/rawSocket';
import { sampleFor, setScene } from '../support/scene';
import { sharedWorld } from '../support/sharedWorld';

const { doors, prepare } = watchDoors();
const world = sharedWorld({ prepare, env: { REQUESTS_PER_MINUTE: '1000000', FRAMES_PER_MINUTE: '1000000' } });

const TRIES_PER_FIELD = Number(process.env.TRIES ?? 12);

/** These can take away what the others work on, so they go last. */
const spoils = (door) => /cancel|delete|PATCH \/crews/i.test(door);
const inOrder = () => [...doors].sort((a, b) => spoils(a) - spoils(b));
const routes = () => inOrder().filter((door) => door.includes('/'));

const oddText = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud83c', '%', '\\', "'; --", '{}', '\r\nBcc: x', '__proto__', '1e99', '-1'),
  fc.constantFrom('<@00000000-0000-0000-0000-000000000000>', '🏃'.repeat(40), 'ß'.repeat(4000), '2147483648'),
  fc.string({ unit: 'binary' }),
);
const oddNumber = fc.oneof(fc.constantFrom(0, -1, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308), fc.double());
const oddDay = fc.constantFrom('0000-01-01', '1900-01-01', '2096-02-29', '2099-02-30', '2199-12-31', '9999-12-31');
const oddTime = fc.constantFrom('T00:00:00+23:59', 'T23:59:59.9999999-23:59', 'T24:00:00Z', 'T23:59:60Z', 'T10:00Z');

/** Mostly values of the valid one's own kind, since those get past the schema. */
function valuesLike(valid, scene) {
  const ids = fc.constantFrom(...Object.values({ ...scene, ...scene.people }).flatMap((thing) => thing.id ?? []));
  const kinds = [
    [typeof valid === 'number', oddNumber],
    [Array.isArray(valid), fc.array(ids)],
    [/^[\da-f-]{36}$/.test(valid), ids],
    [/^\d{4}-.*T/.test(valid), fc.tuple(oddDay, oddTime).map((parts) => parts.join(''))],
    [/^\d{4}-/.test(valid), oddDay],
    [valid === 'Asia/Seoul', fc.constantFrom('asia/kolkata', 'Etc/GMT+12', 'EST5EDT', '+09:00', 'Mars/Base')],
  ];
  const arbitrary = kinds.find(([fits]) => fits)?.[1] ?? oddText;
  return fc.oneof({ arbitrary, weight: 4 }, oddText, fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(null, undefined));
}

const inUrl = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

/** Calls `check` with the door's valid input, one field at a time replaced by something odd. */
async function withEachFieldSpoiled(scene, door, check, moreFields = undefined) {
  function sample() {
    const input = sampleFor(scene, door);
    return moreFields ? { body: { ...input.body, ...moreFields } } : input;
  }
  for (const [part, fields] of Object.entries(sample())) {
    for (const [name, valid] of Object.entries(fields ?? {})) {
      const spoil = (value) => {
        const input = sample();
        input[part][name] = part === 'body' ? value : inUrl(value);
        return check(input, `${door} ${name}`);
      };
      await fc.assert(fc.asyncProperty(valuesLike(valid, scene), spoil), { numRuns: TRIES_PER_FIELD });
    }
  }
}

/** Whatever was accepted can be read back, and breaks no job. */
async function expectUnharmed(scene) {
  for (const door of routes().filter((route) => route.startsWith('GET'))) {
    expect((await knock(scene.people.member, door, sampleFor(scene, door))).status, door).toBeLessThan(500);
  }
  await world.runJobs();
  world.clock.advance(DAY_MS);
  await world.tick();
  const failed = await sql`select last_error from graphile_worker.jobs where last_error is not null`.execute(world.db);
  expect(failed.rows).toEqual([]);
}

/** The member made everything, so as the owner too they are refused nothing. */
async function ownedScene() {
  const scene = await setScene(world, 'public');
  const { owner, member } = scene.people;
  await owner.call(api.updateCrew, { params: scene.crew, body: { ownerId: member.id } });
  return { ...scene, crew: { ...scene.crew, ownerId: member.id } };
}

test('no nearly valid param, query or body faults a route or a page', async () => {
  const scene = await ownedScene();
  async function tryAll(chosen) {
    for (const door of chosen) {
      await withEachFieldSpoiled(scene, door, async (input, where) => {
        const { status } = await knock(scene.people.member, door, input);
        expect(status, where).toBeLessThan(500);
        expect(status, where).not.toBe(401);
      });
    }
  }
  await tryAll(routes().filter((door) => !door.startsWith('DELETE')));
  await expectUnharmed(scene);
  await tryAll(routes().filter((door) => door.startsWith('DELETE')));
});

test('no malformed body faults a route or a page', async () => {
  const scene = await ownedScene();
  const part = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  const content = fc.oneof(
    fc.constantFrom('', '{', 'null', '[]', '{"__proto__":{}}', '['.repeat(9999), 'email=%&code=1&code=2', part),
    fc.json({ maxDepth: 2 }),
    fc.uint8Array(),
  );
  const type = fc.oneof(
    fc.constant('application/json'),
    fc.constantFrom('application/x-www-form-urlencoded', 'multipart/form-data; boundary=x', 'text/plain', ';', ''),
  );
  for (const door of routes().filter((route) => /^(POST|PUT|PATCH)/.test(route))) {
    const property = fc.asyncProperty(content, type, async (bytes, type) => {
      const input = { ...sampleFor(scene, door), body: new Blob([bytes], { type }) };
      expect((await knock(scene.people.member, door, input)).status, door).toBeLessThan(500);
    });
    await fc.assert(property, { numRuns: 2 * TRIES_PER_FIELD });
  }
});

test('no nearly valid frame faults a socket event', async () => {
  const scene = await ownedScene();
  const { ask } = await scene.people.member.connect();
  const kinds = [
    { kind: 'photo', photoId: scene.avatar.id },
    { kind: 'gif', gifId: 'coffee' },
    { kind: 'raceCard', refId: scene.race.id, conversationId: scene.dm.id },
  ];
  const events = inOrder().filter((door) => !door.includes('/'));
  for (const [type, fields] of [...kinds.map((kind) => ['message.send', kind]), ...events.map((event) => [event])]) {
    const check = async ({ body }, where) =>
      void expect((await ask({ type, ...body })).error?.code, where).not.toBe('server_fault');
    await withEachFieldSpoiled(scene, type, check, fields);
  }
  await expectUnharmed(scene);
});

test('a malformed frame is refused on a signed-in socket, and closes any other', async () => {
  const { socket, events, heard } = await (await world.person('Maya')).connect();
  const frames = fc.oneof(fc.json(), fc.uint8Array(), fc.constantFrom('', '{', '{"type":"auth"}', '{"ref":1e99}'));
  await fc.assert(
    fc.asyncProperty(frames, async (frame) => {
      events.length = 0;
      socket.send(frame);
      expect((await heard((event) => event.type === 'refused')).error.code).toBe('invalid');

      const visitor = await bareSocket(world.url);
      visitor.socket.send(frame);
      expect(await visitor.closed).toBe(4400);
    }),
  );
});
