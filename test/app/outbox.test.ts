import { randomUUID } from 'node:crypto';
import { api, DAY_MS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { bodies, phoneScene } from '../support/phoneScene';
import { sharedWorld } from '../support/sharedWorld';
import { addRace, at, messagesIn, picture, postRun } from '../support/things';

const world = sharedWorld();

test('a send whose answer was lost is one message with no clock, when the app is opened days later', async () => {
  const { crew, maya, link, phone, online } = await phoneScene(world);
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
  const { crew, maya, link, phone, online, offline } = await phoneScene(world);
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
  const { crew, maya, link, phone, online } = await phoneScene(world);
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

test('a spot, a run at it, an RSVP, a thread message and its Add to details, all made offline, go in that order', async () => {
  const { crew, maya, jo, phone, online, offline } = await phoneScene(world);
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
  const { crew, maya, jo, link, phone, online, offline } = await phoneScene(world);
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
  const { crew, maya, jo, link, phone, online, offline } = await phoneScene(world);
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

test('of the read markers queued offline, the furthest is sent', async () => {
  const { crew, maya, jo, phone, online, offline } = await phoneScene(world);
  for (const body of ['one', 'two', 'three']) await maya.say(crew.id, body);
  await offline();
  for (const seq of [1, 3, 2]) phone.account.outbox.add({ kind: 'chat.read', conversationId: crew.id, seq });
  await online();
  await expect.poll(() => jo.call(api.getConversation, at(crew))).toMatchObject({ readSeq: 3 });
});

test('an RSVP that is refused is dropped, with its reason', async () => {
  const { crew, maya, phone, online, offline } = await phoneScene(world);
  const run = await postRun(world, maya, crew);
  await offline();
  await phone.account.outbox.add({ kind: 'run.rsvp', crewId: crew.id, runId: run.id, status: 'in' });
  await maya.call(api.cancelRun, at(run, {}));
  await online();
  await expect.poll(() => phone.warnings).toEqual(['This run was cancelled.']);
  expect(phone.account.outbox.entries).toEqual([]);
});

test('an outbox stored in format 1 opens whole and is sent', async () => {
  const { crew, maya, jo, phone } = await phoneScene(world);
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
