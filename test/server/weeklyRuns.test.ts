import { api, DAY_MS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { sharedWorld } from '../support/sharedWorld';
import { at, messagesIn, postRun } from '../support/things';

const world = sharedWorld();

/** Tuesdays at 18:30 in Los Angeles, from the week before the clocks go forward. */
async function trackNight() {
  world.clock.set('2031-03-01T00:00Z');
  const [maya, jo] = [await world.person('Maya', { timeZone: 'America/Los_Angeles' }), await world.person('Jo')];
  const crew = await world.crew(maya, [jo]);
  await postRun(world, jo, crew, {
    title: 'Track',
    paceNote: 'Hard',
    startsAt: '2031-03-04T18:30:00-08:00',
    weekly: true,
  });
  const board = () => maya.call(api.getBoard, at(crew));
  return {
    maya,
    jo,
    crew,
    board,
    starts: async () => (await board()).map((run) => run.startsAt.slice(5, 16)),
    cards: async () => (await messagesIn(maya, crew)).map((card) => card.refId),
    async pass(days) {
      world.clock.advance(days * DAY_MS);
      await Promise.all([world.tick(), world.tick()]);
    },
  };
}

test('two dates stand at the same local time, and each posts its card when it is next', async () => {
  const { board, starts, cards, pass } = await trackNight();
  const [first, second] = await board();
  expect(await starts()).toEqual(['03-05T02:30', '03-12T01:30']);
  expect(second).toMatchObject({ title: 'Track', paceNote: 'Hard', rsvps: [] });
  expect(await cards()).toEqual([first.id]);

  await pass(5);
  expect(await starts()).toEqual(['03-12T01:30', '03-19T01:30']);
  expect(await cards()).toEqual([first.id, second.id]);
});

test('weeks that passed while the server was down are skipped', async () => {
  const { starts, cards, pass } = await trackNight();
  await pass(30);
  expect(await starts()).toEqual(['04-02T01:30', '04-09T01:30']);
  expect(await cards()).toHaveLength(2);
});

test('a change to this run leaves the rest, and a change to this and later ones carries on', async () => {
  const { jo, board, starts, pass } = await trackNight();
  const [first, second] = await board();
  await jo.call(api.updateRun, at(first, { title: 'Time trial' }));
  await jo.call(api.updateRun, at(second, { paceNote: 'Easy', startsAt: '2031-03-12T19:00:00-07:00', reach: 'later' }));
  expect(await board()).toMatchObject([
    { title: 'Time trial', paceNote: 'Hard' },
    { title: 'Track', paceNote: 'Easy' },
  ]);

  await pass(5);
  expect(await starts()).toEqual(['03-13T02:00', '03-20T02:00']);
  expect((await board())[1]).toMatchObject({ title: 'Track', paceNote: 'Easy' });
});

test('cancelling this run brings the next, and cancelling this and later ones ends the series', async () => {
  const { jo, board, starts, cards, pass } = await trackNight();
  const [first, second] = await board();
  await jo.call(api.cancelRun, at(first, {}));
  expect(await starts()).toEqual(['03-12T01:30', '03-19T01:30']);
  expect(await cards()).toEqual([first.id, second.id]);

  await jo.call(api.cancelRun, at(second, { reach: 'later' }));
  await pass(14);
  expect(await board()).toEqual([]);
});

test('a leaver’s weekly run goes on under the owner', async () => {
  const { maya, jo, crew, board, pass } = await trackNight();
  await jo.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await pass(5);
  expect((await board()).map((run) => run.createdBy)).toEqual([maya.id, maya.id]);
});

test('after the crew changes zone, new dates keep the time that the Board shows', async () => {
  const { maya, crew, starts, pass } = await trackNight();
  await maya.call(api.updateCrew, at(crew, { timeZone: 'America/Phoenix' }));
  await pass(5);
  expect(await starts()).toEqual(['03-12T01:30', '03-19T01:30']);
});

test('a leaver who comes back cannot end the weekly run through a date that they cancelled', async () => {
  const { jo, crew, board } = await trackNight();
  const [first] = await board();
  await jo.call(api.cancelRun, at(first, {}));
  await jo.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await jo.call(api.joinCrew, { body: { inviteCode: crew.inviteCode } });
  expect((await jo.attempt(api.cancelRun, at(first, { reach: 'later' }))).code).toBe('not_allowed');
});
