import { randomUUID } from 'node:crypto';
import { api, DAY_MS, HOUR_MS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { createCrew } from '../../backend/src/services/crews/saveCrew';
import { overlap } from '../support/overlap';
import { sharedWorld } from '../support/sharedWorld';
import { addRace, at, crewOf, messagesIn, postRun, rsvp } from '../support/things';

const world = sharedWorld();

const join = (person, body) => person.attempt(api.joinCrew, { body });
const member = (crew, person) => ({ params: { id: crew.id, userId: person.id } });

test('a new crew is private, in its creator’s zone, made once, and its code is the owner’s alone', async () => {
  const [maya, jo] = [await world.person('Maya', { timeZone: 'Asia/Seoul' }), await world.person('Jo')];
  const body = { id: randomUUID(), name: 'Dawn Patrol' };
  const [crew] = await Promise.all([maya.call(api.createCrew, { body }), maya.call(api.createCrew, { body })]);
  expect(await maya.call(api.listCrews)).toMatchObject([{ visibility: 'private', slug: null, timeZone: 'Asia/Seoul' }]);

  const joined = await join(jo, { inviteCode: ` ${crew.inviteCode.toLowerCase().replace(/^...../, '$&-')} ` });
  expect(joined.body).toMatchObject({ id: crew.id, memberCount: 2 });
  expect(joined.body).not.toHaveProperty('inviteCode');
});

test('slugs are suggested, forgiving and unique', async () => {
  const maya = await world.person('Maya');
  const open = (name) => world.crew(maya, [], { name, visibility: 'public' });
  expect((await open('Café Stríders!')).slug).toBe('cafe-striders');
  const second = await open('Cafe striders');
  expect(second.slug).toBe('cafe-striders-2');
  expect((await open('한강 러너스')).slug).toBe('crew');

  expect(await maya.call(api.checkSlug, { ...at(second), query: { slug: 'Cafe Striders' } })).toEqual({
    free: false,
    suggestion: 'cafe-striders-2',
  });
  expect((await maya.attempt(api.updateCrew, at(second, { slug: 'CAFE striders' }))).code).toBe('slug_taken');
  expect((await maya.call(api.updateCrew, at(second, { slug: ' East Side ' }))).slug).toBe('east-side');
});

test('a new link ends the old one, and guesses are limited', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const { inviteCode } = await maya.call(api.renewInvite, at(crew));
  const eve = await world.person('Eve');
  for (let guess = 0; guess < 30; guess++)
    expect((await join(eve, { inviteCode: crew.inviteCode })).code).toBe('dead_invite');
  expect((await join(eve, { inviteCode })).status).toBe(429);
});

test('a page joiner sees nothing from before the crew went public, until they are invited', async () => {
  const [crew, maya, left] = await crewOf(world, 'Maya', 'Left early');
  await postRun(world, maya, crew, { startsAt: world.clock.in(HOUR_MS) });
  await maya.call(api.cancelRun, at(await postRun(world, maya, crew), { reason: 'private reason' }));
  const upcoming = await postRun(world, maya, crew);
  await maya.say(upcoming.id, 'private thread');
  const owner = await maya.connect();
  const old = await owner.say(crew.id, 'private words');
  await left.call(api.removeMember, member(crew, left));
  world.clock.advance(DAY_MS);

  const { slug } = await maya.call(api.updateCrew, at(crew, { visibility: 'public' }));
  const pat = await world.person('Pat');
  await join(pat, { slug });
  expect(await pat.call(api.listConversations)).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
  const { events, heard } = await pat.connect();
  await owner.ask({ type: 'message.edit', messageId: old.id, body: 'private edit' });
  const reply = await owner.say(crew.id, 'welcome', { replyToId: old.id });
  await owner.ask({ type: 'reaction.set', messageId: reply.id, emoji: '👋' });
  await heard((event) => event.type === 'reaction');

  expect(JSON.stringify(events)).not.toContain('private');
  expect(await messagesIn(pat, crew)).toMatchObject([{ body: 'welcome' }]);
  expect(await pat.call(api.getBoard, at(crew))).toMatchObject([{ id: upcoming.id, threadCount: 0 }]);
  expect((await pat.call(api.listPastRuns, at(crew))).runs).toEqual([]);
  expect(JSON.stringify(await pat.call(api.listPeople))).not.toContain('Left early');

  await join(pat, { inviteCode: crew.inviteCode });
  await join(pat, { slug });
  expect((await pat.call(api.listPastRuns, at(crew))).runs).toHaveLength(2);
});

test('a member who is removed with their chat open gets nothing more and can send nothing', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const open = await jo.connect((await world.addServer()).url);
  await maya.call(api.removeMember, member(crew, jo));
  await open.heard((event) => event.type === 'crew.gone');

  await maya.say(crew.id, 'after');
  await postRun(world, maya, crew);
  await expect(open.say(crew.id, 'let me in')).rejects.toThrow('not_found');
  // Events keep their order, so whatever was sent before this one has arrived.
  await jo.call(api.updateMe, { body: {} });
  await open.heard((event) => event.type === 'me.changed');
  expect(open.events.map((event) => event.type)).toEqual(['ready', 'crew.gone', 'refused', 'me.changed']);
});

test('removal ends RSVPs, reminders and shares, hands runs to the owner, and bars every way back until lifted', async () => {
  const [maya, jo] = [await world.person('Maya'), await world.person('Jo')];
  const crew = await world.crew(maya, [jo], { visibility: 'public' });
  const run = await postRun(world, jo, crew, { startsAt: world.clock.in(3 * DAY_MS) });
  await rsvp(maya, run, 'in');
  await addRace(jo, { crewIds: [crew.id] });
  await maya.call(api.removeMember, member(crew, jo));

  expect(await maya.call(api.getRun, at(run))).toMatchObject({ createdBy: maya.id, rsvps: [{ userId: maya.id }] });
  expect(await maya.call(api.listRaces)).toEqual([]);
  expect(await world.db.selectFrom('reminders').select('userId').where('runId', '=', run.id).execute()).toEqual([
    { userId: maya.id },
  ]);
  expect(await maya.call(api.listPeople)).toContainEqual({ id: jo.id, displayName: 'Jo', avatarUrl: null });
  for (const way of [{ slug: crew.slug }, { inviteCode: crew.inviteCode }])
    expect((await join(jo, way)).code).toBe('removed_from_crew');

  await maya.call(api.liftRemoval, member(crew, jo));
  expect((await join(jo, { inviteCode: crew.inviteCode })).status).toBe(200);
});

test('an owner transfers the crew before leaving, and deleting needs its name', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  expect((await maya.attempt(api.removeMember, member(crew, maya))).code).toBe('transfer_first');
  expect((await maya.attempt(api.updateCrew, at(crew, { ownerId: (await world.person('Eve')).id }))).status).toBe(404);
  expect(await maya.call(api.updateCrew, at(crew, { ownerId: jo.id }))).not.toHaveProperty('inviteCode');
  await maya.call(api.removeMember, member(crew, maya));

  expect((await jo.attempt(api.deleteCrew, { ...at(crew), query: { name: 'Dusk Patrol' } })).code).toBe(
    'name_mismatch',
  );
  await jo.call(api.deleteCrew, { ...at(crew), query: { name: crew.name } });
  expect(await jo.call(api.listCrews)).toEqual([]);
});

test('leaving first is no way round a bar, and a stranger cannot be barred', async () => {
  const [crew, maya, eve] = await crewOf(world, 'Maya', 'Eve');
  await eve.call(api.removeMember, member(crew, eve));
  await maya.call(api.removeMember, member(crew, eve));
  expect((await join(eve, { inviteCode: crew.inviteCode })).code).toBe('removed_from_crew');
  expect((await maya.attempt(api.removeMember, member(crew, await world.person('Sam')))).status).toBe(404);
});

test('two crews of one name that go public together each get a slug', async () => {
  const [maya, jo] = [await world.person('Maya'), await world.person('Jo')];
  const body = { name: 'Twins', visibility: 'public' };
  const crews = await overlap(
    world,
    (ctx) => createCrew(ctx, maya.id, body),
    () => jo.call(api.createCrew, { body }),
  );
  expect(crews).toMatchObject([{ slug: 'twins' }, { slug: 'twins-2' }]);
});

test('a page joiner is not in the thread of a run that is hidden from them', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const run = await postRun(world, maya, crew, { title: 'Private title' });
  world.clock.advance(3 * DAY_MS);
  await world.tick();
  const { slug } = await maya.call(api.updateCrew, at(crew, { visibility: 'public' }));
  const pat = await world.person('Pat');
  await join(pat, { slug });

  const late = await maya.say(run.id, 'That was a good one', { mentions: [pat.id] });
  await world.runJobs();
  expect(world.pushes.filter((push) => push.userId === pat.id)).toEqual([]);
  expect((await pat.attempt(api.getMessage, at(late))).status).toBe(404);
  await expect(pat.say(run.id, 'Was it?')).rejects.toThrow('not_found');
});
