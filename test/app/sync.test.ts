import { randomUUID } from 'node:crypto';
import { api, DAY_MS, LIMITS } from '@chatpace/contract';
import { expect, onTestFinished, test } from 'vitest';
import { handleRun } from '../../src/stores/writes/runs';
import { openFlakyLink } from '../support/flakyLink';
import { openPhone } from '../support/phone';
import { sharedWorld } from '../support/sharedWorld';
import { addRace, at, crewOf, messagesIn, picture, postRun } from '../support/things';

const world = sharedWorld();

const bodies = (messages) => messages.map((message) => message.body);

/** Jo's phone, online and caught up, behind a link that can fail. */
async function scene() {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const link = await openFlakyLink(world.url);
  const phone = await openPhone(link.url, jo);
  onTestFinished(async () => {
    await phone.stop();
    link.close();
  });
  const connection = () => phone.account.liveness.store.getState().connection;
  async function online() {
    link.up();
    phone.gate.wake();
    await expect.poll(connection).toBe('online');
    await expect.poll(() => phone.account.cache.client.isFetching()).toBe(0);
  }
  async function offline() {
    link.down();
    await expect.poll(connection).toBe('offline');
  }
  await online();
  await phone.account.timelines.sync(crew.id);
  const stored = async () => (
    await phone.account?.save(),
    JSON.stringify([...phone.device.storage.items, ...phone.device.secrets.items])
  );
  return { crew, maya, jo, link, phone, online, offline, stored, shown: () => bodies(phone.chat(crew.id)) };
}

async function signInAgain(phone, email) {
  await phone.gate.requestCode(email);
  await phone.gate.signIn({ email, code: world.mailbox.codeFor(email) });
}

test('two messages missed offline and a third that comes live before the catch-up all show, in order', async () => {
  const { crew, maya, link, phone, offline, shown } = await scene();
  await offline();
  phone.account.socket.stop();
  await maya.say(crew.id, 'one');
  await maya.say(crew.id, 'two');
  link.up();
  phone.account.timelines.receive(await maya.say(crew.id, 'three'));
  await expect.poll(shown).toEqual(['one', 'two', 'three']);
});

test('a message edited and then deleted while its reader is offline shows as the stub', async () => {
  const { crew, maya, phone, online, offline, shown, stored } = await scene();
  const { say, ask } = await maya.connect();
  const { id: messageId } = await say(crew.id, 'first words');
  await expect.poll(shown).toEqual(['first words']);
  await offline();
  await ask({ type: 'message.edit', messageId, body: 'second words' });
  await ask({ type: 'message.delete', messageId });
  await online();
  await expect.poll(() => phone.chat(crew.id)).toMatchObject([{ body: '', deletedAt: expect.any(String) }]);
  expect(await stored()).not.toContain('words');
});

test('a send whose answer was lost is one message with no clock, when the app is opened days later', async () => {
  const { crew, maya, link, phone, online } = await scene();
  link.loseAnswers();
  await phone.send(crew.id, 'did it go?');
  await expect.poll(() => messagesIn(maya, crew)).toHaveLength(1);
  await phone.stop();
  link.down();

  world.clock.advance(3 * DAY_MS);
  await phone.start();
  expect(phone.chat(crew.id)[0].unsent).toBeDefined();
  await online();
  await expect.poll(() => phone.account.outbox.entries).toEqual([]);
  expect(phone.chat(crew.id)).toEqual(await messagesIn(maya, crew));
  expect(phone.chat(crew.id)).toHaveLength(1);
});

test('messages and a photo queued on a bad connection arrive as typed', async () => {
  const { crew, maya, link, phone, online, offline } = await scene();
  const photoId = randomUUID();
  phone.photos.set(photoId, await picture().jpeg().toBuffer());
  link.loseAnswers();
  await Promise.all([
    phone.send(crew.id, 'one'),
    phone.send(crew.id, 'two', { kind: 'photo', photoId }),
    phone.send(crew.id, 'three'),
  ]);
  await offline();
  await online();
  await expect.poll(async () => bodies(await messagesIn(maya, crew))).toEqual(['one', 'two', 'three']);
  expect(phone.photos.size).toBe(0);
});

test('after the app is killed mid-send, the one refused message shows as failed and the rest go', async () => {
  const { crew, maya, link, phone, online } = await scene();
  link.loseAnswers();
  await Promise.all([
    phone.send(crew.id, 'one'),
    phone.send(crew.id, 'bad', { kind: 'gif', gifId: 'none' }),
    phone.send(crew.id, 'three'),
  ]);
  await phone.stop();
  link.down();
  await phone.start();
  await online();

  await expect
    .poll(() => phone.account.outbox.entries)
    .toMatchObject([{ message: { body: 'bad' }, refusal: expect.any(String) }]);
  expect(bodies(await messagesIn(maya, crew))).toEqual(['one', 'three']);
});

test.each([LIMITS.messagePage + 20, LIMITS.catchUp + 20])(
  'after missing %i messages, scrolling back finds no hole',
  async (missed) => {
    const { crew, maya, phone, online, offline, shown } = await scene();
    const all = Array.from({ length: missed + 1 }, (_, n) => String(n));
    await maya.say(crew.id, '0');
    await expect.poll(shown).toEqual(['0']);
    await offline();
    await Promise.all(all.slice(1).map((body) => maya.say(crew.id, body)));
    await online();

    await expect.poll(() => shown().at(-1)).toBe(all.at(-1));
    while (phone.account.timelines.get(crew.id).hasOlder) await phone.account.timelines.loadOlder(crew.id);
    expect(shown()).toEqual(all);
  },
);

test('a spot, a run at it, an RSVP, a thread message and its Add to details, all made offline, go in that order', async () => {
  const { crew, maya, jo, phone, online, offline } = await scene();
  const [crewId, spotId, runId] = [crew.id, randomUUID(), randomUUID()];
  await offline();
  const { outbox } = phone.account;
  outbox.add({ kind: 'spot.create', crewId, spotId, spot: { name: 'Gate', lat: 1, lng: 2 } });
  outbox.add({ kind: 'run.create', crewId, runId, run: { title: 'Loop', spotId, startsAt: world.clock.in(DAY_MS) } });
  for (const status of ['out', 'considering']) outbox.add({ kind: 'run.rsvp', crewId, runId, status });
  await phone.send(runId, 'bring lights');
  outbox.add({ kind: 'run.addToDetails', crewId, runId, messageId: phone.chat(runId)[0].id });
  expect(outbox.entries).toHaveLength(5);

  await online();
  await expect.poll(() => outbox.entries).toEqual([]);
  expect(await maya.call(api.getBoard, at(crew))).toMatchObject([
    {
      spot: { name: 'Gate' },
      rsvps: [{ userId: jo.id, status: 'considering' }],
      threadCount: 1,
      details: '— Jo: bring lights',
    },
  ]);
});

test('writes that arrive after their retries and the next writes undo nothing', async () => {
  const { crew, maya, jo, link, phone, online, offline } = await scene();
  const [run, race, message] = [await postRun(world, maya, crew), await addRace(jo), await jo.say(crew.id, 'six')];
  const [{ outbox }, crewId, raceId] = [phone.account, crew.id, randomUUID()];
  const onMessage = { conversationId: crewId, messageId: message.id };
  function write(status, crewIds, body) {
    outbox.add({ kind: 'run.rsvp', crewId, runId: run.id, status });
    outbox.add({ kind: 'race.update', raceId: race.id, changes: { crewIds } });
    outbox.add({ kind: 'chat.edit', ...onMessage, body, mentions: [] });
  }

  await expect.poll(() => phone.chat(crewId)).toHaveLength(2);
  await online();
  link.holdRequests();
  write('in', [crewId], 'seven');
  outbox.add({ kind: 'race.create', raceId, race: { name: 'Oops', kind: 'road', date: '2099-01-01' } });
  await expect.poll(link.heldConnections).toBeGreaterThanOrEqual(4);
  await offline();
  write('out', [], 'eight');
  outbox.add({ kind: 'race.delete', raceId });
  await online();
  await expect.poll(() => outbox.entries).toEqual([]);

  await link.deliverHeld();
  expect((await jo.call(api.getRun, at(run))).rsvps).toContainEqual({ userId: jo.id, status: 'out' });
  expect(await jo.call(api.listRaces)).toMatchObject([{ id: race.id, crewIds: [] }]);
  expect((await jo.call(api.getMessage, at(message))).body).toBe('eight');
});

test('a write whose answer was lost doesn’t undo, when it is sent again, what another phone did since', async () => {
  const { crew, maya, jo, link, phone, online, offline } = await scene();
  const race = await addRace(jo);
  link.loseAnswers();
  await phone.account.outbox.add({ kind: 'race.update', raceId: race.id, changes: { crewIds: [crew.id] } });
  await expect.poll(() => maya.call(api.listRaces)).toHaveLength(1);
  await offline();
  await jo.call(api.updateRace, at(race, { crewIds: [] }));
  await online();
  await expect.poll(() => phone.account.outbox.entries).toEqual([]);
  expect(await maya.call(api.listRaces)).toEqual([]);
});

test('a thread that was opened before its run reached the server loads once it has', async () => {
  const { crew, phone } = await scene();
  const [{ outbox, timelines }, runId] = [phone.account, randomUUID()];
  timelines.watch(runId);
  await expect.poll(() => timelines.faults.getState()[runId]).toMatchObject({ code: 'not_found' });
  outbox.add({ kind: 'run.create', crewId: crew.id, runId, run: { title: 'Loop', startsAt: world.clock.in(DAY_MS) } });
  await expect.poll(() => timelines.get(runId)).toMatchObject({ messages: [] });
});

test('a chat that was read on another phone meanwhile opens past what was read', async () => {
  const { crew, maya, jo, phone, online, offline, shown } = await scene();
  const { seq } = await maya.say(crew.id, 'one');
  await expect.poll(shown).toEqual(['one']);
  await offline();
  await (await jo.connect()).ask({ type: 'read', conversationId: crew.id, seq });
  await online();
  expect(phone.account.timelines.get(crew.id).readSeq).toBe(seq);
});

test('a thread’s count is kept up for a run that is not on the Board', async () => {
  const { crew, maya, jo, phone, online } = await scene();
  const run = await postRun(world, jo, crew);
  await jo.call(api.cancelRun, at(run, {}));
  const cancelled = () => phone.account.cache.peek(phone.account.queries.cancelled(crew.id));
  await expect.poll(cancelled).toHaveLength(1);
  await online();
  await maya.say(run.id, 'a shame');
  await expect.poll(cancelled).toMatchObject([{ threadCount: 1 }]);
});

test('of the read markers queued offline, the furthest is sent', async () => {
  const { crew, maya, jo, phone, online, offline } = await scene();
  for (const body of ['one', 'two', 'three']) await maya.say(crew.id, body);
  await offline();
  for (const seq of [1, 3, 2]) phone.account.outbox.add({ kind: 'chat.read', conversationId: crew.id, seq });
  await online();
  await expect.poll(() => jo.call(api.getConversation, at(crew))).toMatchObject({ readSeq: 3 });
});

test('a run’s answer that comes after a removal leaves nothing of the crew on the phone', async () => {
  const { crew, maya, jo, phone, stored } = await scene();
  const run = await postRun(world, jo, crew, { title: 'secret run' });
  await maya.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await expect.poll(stored).not.toContain(crew.id);
  await handleRun(
    { ...phone.account, call: async () => run },
    { kind: 'run.cancel', crewId: crew.id, runId: run.id },
  ).send();
  expect(await stored()).not.toContain('secret');
});

test('an RSVP that is refused is dropped, with its reason', async () => {
  const { crew, maya, phone, online, offline } = await scene();
  const run = await postRun(world, maya, crew);
  await offline();
  await phone.account.outbox.add({ kind: 'run.rsvp', crewId: crew.id, runId: run.id, status: 'in' });
  await maya.call(api.cancelRun, at(run, {}));
  await online();
  await expect.poll(() => phone.warnings).toEqual(['This run was cancelled.']);
  expect(phone.account.outbox.entries).toEqual([]);
});

test('a crew that someone was removed from while offline is cleared from their phone', async () => {
  const { crew, maya, jo, online, offline, stored } = await scene();
  await maya.say((await postRun(world, maya, crew, { title: 'secret run' })).id, 'secret thread');
  await addRace(maya, { name: 'secret race', crewIds: [crew.id] });
  await maya.say(crew.id, 'secret chat');
  for (const thing of ['run', 'thread', 'race', 'chat']) await expect.poll(stored).toContain(`secret ${thing}`);

  await offline();
  await maya.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await online();
  await expect.poll(stored).not.toMatch(/secret|Dawn Patrol/);
});

test('a 401 signs out and keeps the outbox for the same user’s next sign-in', async () => {
  const { crew, maya, jo, link, phone, offline } = await scene();
  await offline();
  await phone.send(crew.id, 'kept');
  await jo.call(api.signOut);
  link.up();
  phone.gate.wake();
  await expect.poll(() => phone.account).toBeNull();

  await signInAgain(phone, jo.email);
  await expect.poll(async () => bodies(await messagesIn(maya, crew))).toEqual(['kept']);
});

test('after signing out, even offline, the sign-in ends and the next user finds nothing of the first', async () => {
  const { crew, maya, jo, link, phone, offline, stored } = await scene();
  await offline();
  await phone.send(crew.id, 'never sent');
  await phone.gate.signOut();
  link.up();
  phone.gate.wake();
  await expect.poll(async () => (await jo.attempt(api.getMe)).status).toBe(401);

  await signInAgain(phone, 'next@chatpace.test');
  await expect.poll(() => phone.account.cache.peek(phone.account.queries.crews)).toEqual([]);
  expect(await stored()).not.toMatch(new RegExp([jo.id, jo.token, crew.id, 'never sent'].join('|')));
  expect(await messagesIn(maya, crew)).toEqual([]);
});

test('an outbox stored in format 1 opens whole and is sent', async () => {
  const { crew, maya, jo, phone } = await scene();
  const run = await postRun(world, maya, crew);
  await phone.stop();
  const queuedAt = '2027-01-07T08:00:00.000Z';
  const entries = [
    { entryId: 'a', queuedAt, kind: 'run.rsvp', crewId: crew.id, runId: run.id, status: 'in' },
    {
      entryId: 'b',
      queuedAt,
      kind: 'chat.send',
      conversationId: run.id,
      message: { id: randomUUID(), kind: 'text', body: 'hi', mentions: [] },
    },
  ];
  await phone.device.storage.setItem(`user:${jo.id}:outbox`, JSON.stringify({ version: 1, entries }));
  await phone.start();
  await expect
    .poll(() => maya.call(api.getRun, at(run)))
    .toMatchObject({ threadCount: 1, rsvps: [{}, { userId: jo.id }] });
});
