import { api, DAY_MS, HOUR_MS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { sharedWorld } from '../support/sharedWorld';
import { addRace, addSpot, at, crewOf, messagesIn, postRun, rsvp, uploadPhoto } from '../support/things';

const world = sharedWorld();

test('deleting an account removes what was theirs, keeps their messages, and closes their sockets everywhere', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const alone = await world.crew(jo);
  await postRun(world, jo, alone, { weekly: true, spotId: (await addSpot(jo, alone)).id });
  const past = await postRun(world, jo, crew, {
    startsAt: world.clock.in(HOUR_MS),
    spotId: (await addSpot(jo, crew)).id,
  });
  world.clock.advance(DAY_MS);
  await addRace(jo, { crewIds: [crew.id] });
  const tablet = await (await world.person('Jo', { email: jo.email })).connect((await world.addServer()).url);
  await tablet.say(crew.id, 'so long');
  const { message } = await tablet.ask({
    type: 'reaction.set',
    messageId: (await maya.say(crew.id, 'stay!')).id,
    emoji: '👋',
  });

  await jo.call(api.deleteMe);

  expect(await tablet.closed).toBe(4401);
  expect((await jo.attempt(api.getMe)).status).toBe(401);
  expect(
    (await maya.call(api.catchUp, { ...at(crew), query: { after: message.rev } })).messages.slice(-2),
  ).toMatchObject([
    { body: 'so long', senderId: null },
    { body: 'stay!', reactions: [] },
  ]);
  expect(await maya.call(api.getRun, at(past))).toMatchObject({
    createdBy: maya.id,
    rsvps: [],
    spot: { createdBy: maya.id },
  });
  expect(await maya.call(api.listRaces)).toEqual([]);
  expect(await maya.call(api.listPeople)).toMatchObject([{ id: maya.id }]);
  expect(await world.db.selectFrom('crews').selectAll().where('id', '=', alone.id).execute()).toEqual([]);
});

test('erasing takes the text and photos of their messages too, and the avatar always goes', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [photo, avatar] = [await uploadPhoto(jo), await uploadPhoto(jo)];
  await jo.say(crew.id, 'summit', { kind: 'photo', photoId: photo.id });
  await jo.call(api.updateMe, { body: { avatarId: avatar.id } });
  expect((await maya.fetch(avatar.url)).status).toBe(200);

  await jo.call(api.deleteMe, { query: { messages: 'erase' } });
  await world.runJobs();
  expect(await messagesIn(maya, crew)).toMatchObject([{ body: '', mediaUrl: null, deletedAt: expect.any(String) }]);
  expect(await world.db.selectFrom('photos').selectAll().execute()).toEqual([]);
});

test('the owner of a crew with other members is refused, and loses nothing', async () => {
  const maya = await world.person('Maya');
  await world.crew(maya);
  await world.crew(maya, [await world.person('Jo')]);
  expect((await maya.attempt(api.deleteMe)).code).toBe('transfer_first');
  expect(await maya.call(api.listCrews)).toHaveLength(2);
});

test('the web page deletes an account by emailed code, and can pass a crew on', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo', 'Sam');
  const post = async (fields) =>
    (await world.visitor.fetch('/delete-account', { method: 'POST', body: new URLSearchParams(fields) })).text();
  const email = maya.email.toUpperCase();
  await post({ email });

  expect(await post({ email, code: 'abc' })).toContain('role="alert"');
  expect((await maya.attempt(api.getMe)).status).toBe(200);
  expect(await post({ email, code: world.mailbox.codeFor(maya.email), handOver: 'on' })).toContain(
    'Your account is deleted',
  );
  expect(await jo.call(api.getCrew, at(crew))).toMatchObject({ ownerId: jo.id, memberCount: 2 });
});

test('a person shows shared crews, past runs that both were In for, and upcoming runs in shared crews only', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const soon = () => postRun(world, jo, crew, { startsAt: world.clock.in(HOUR_MS) });
  await rsvp(maya, await soon(), 'in');
  await rsvp(maya, await soon(), 'considering');
  const cancelled = await soon();
  await rsvp(maya, cancelled, 'in');
  await jo.call(api.cancelRun, at(cancelled, {}));
  world.clock.advance(DAY_MS);
  const upcoming = await postRun(world, jo, crew);
  await postRun(world, jo, await world.crew(jo));

  const seen = await maya.call(api.getPerson, at(jo));
  expect(seen).toMatchObject({
    sharedCrewIds: [crew.id],
    runsTogether: 1,
    upcomingRuns: [{ id: upcoming.id }],
    canMessage: true,
  });
  expect(JSON.stringify(seen)).not.toContain(jo.email);
});

test('a report is stored and mailed to support once, with the message as it was', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const { say, ask } = await jo.connect();
  const message = await say(crew.id, 'rude words');
  const body = { userId: jo.id, messageId: message.id, reason: 'Not on' };
  const { id } = await maya.call(api.report, { body });
  await maya.call(api.report, { body: { ...body, id } });
  await ask({ type: 'message.delete', messageId: message.id });
  await world.runJobs();

  expect(world.mailbox.mails.filter((mail) => mail.to === 'hello@chatpace.test')).toMatchObject([
    { text: expect.stringMatching(/Not on[^]*rude words/) },
  ]);
});

test('a device token belongs to one sign-in, and goes with it', async () => {
  const [maya, jo] = [await world.person('Maya'), await world.person('Jo')];
  const holders = () => world.db.selectFrom('sessions').select('userId').where('pushToken', '=', 'phone').execute();
  for (const person of [maya, jo])
    await person.call(api.setPushToken, { body: { pushToken: 'phone', platform: 'ios' } });
  expect(await holders()).toEqual([{ userId: jo.id }]);
  await jo.call(api.signOut);
  expect(await holders()).toEqual([]);
});
