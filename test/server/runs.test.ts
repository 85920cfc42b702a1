import { randomUUID } from 'node:crypto';
import { api, DAY_MS, HOUR_MS, mentionToken } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { readBoard } from '../../backend/src/services/runs/readRuns';
import { sharedWorld } from '../support/sharedWorld';
import { addSpot, at, crewOf, messagesIn, postRun, rsvp } from '../support/things';

const world = sharedWorld();

const titles = (runs) => runs.map((run) => run.title);

test('posting a run twice makes one run and one card, with its creator In; an edit posts no card', async () => {
  const [crew, , jo] = await crewOf(world, 'Maya', 'Jo');
  const id = randomUUID();
  const [run] = await Promise.all([postRun(world, jo, crew, { id }), postRun(world, jo, crew, { id })]);
  await jo.call(api.updateRun, at(run, { title: '  Hill   repeats ' }));

  expect(await jo.call(api.getBoard, at(crew))).toMatchObject([
    { id, title: 'Hill repeats', rsvps: [{ userId: jo.id, status: 'in' }] },
  ]);
  expect(await messagesIn(jo, crew)).toMatchObject([{ kind: 'runCard', refId: id, senderId: jo.id, body: '' }]);
});

test('a run cannot start in the past, nor at another crew’s spot', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const spot = await addSpot(maya, await world.crew(maya));
  await expect(postRun(world, maya, crew, { startsAt: world.clock.in(-HOUR_MS) })).rejects.toThrow('starts_in_past');
  await expect(postRun(world, maya, crew, { spotId: spot.id })).rejects.toThrow('spotId');
  expect(await maya.call(api.getBoard, at(crew))).toEqual([]);
});

test('Join sent twice at once makes one RSVP and one event', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const run = await postRun(world, maya, crew);
  const { events, heard } = await maya.connect();
  await Promise.all([rsvp(jo, run, 'in'), rsvp(jo, run, 'in')]);
  expect((await maya.call(api.getRun, at(run))).rsvps).toHaveLength(2);

  await rsvp(jo, run, 'out');
  await heard((event) => event.status === 'out');
  expect(events.filter((event) => event.type === 'rsvp.changed').map((event) => event.status)).toEqual(['in', 'out']);
});

test('a run stays on top for three hours, then is past with or without the job, and refuses RSVPs', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  await postRun(world, maya, crew, { title: 'Later' });
  const run = await postRun(world, maya, crew, { title: 'Soon', startsAt: world.clock.in(HOUR_MS) });
  world.clock.advance(3.9 * HOUR_MS);
  expect(titles(await maya.call(api.getBoard, at(crew)))).toEqual(['Soon', 'Later']);

  world.clock.advance(0.2 * HOUR_MS);
  expect(titles(await maya.call(api.getBoard, at(crew)))).toEqual(['Later']);
  expect((await maya.call(api.listPastRuns, at(crew))).runs).toMatchObject([{ id: run.id, state: 'past' }]);
  await expect(rsvp(maya, run, 'out')).rejects.toThrow('run_past');
  expect((await maya.attempt(api.cancelRun, at(run, {}))).code).toBe('run_past');

  await world.tick();
  expect(await world.db.selectFrom('runs').select('state').where('id', '=', run.id).execute()).toEqual([
    { state: 'past' },
  ]);
});

test('past runs are paged with none missed, also when they share a start', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const startsAt = world.clock.in(HOUR_MS);
  for (let n = 0; n < 25; n++) await postRun(world, maya, crew, { startsAt });
  world.clock.advance(DAY_MS);

  const first = await maya.call(api.listPastRuns, at(crew));
  const second = await maya.call(api.listPastRuns, { ...at(crew), query: { before: first.next } });
  expect(new Set([...first.runs, ...second.runs].map((run) => run.id)).size).toBe(25);
  expect(second.next).toBeNull();
});

test('moving and cancelling tell those who are In or Considering, by push and by mail, once', async () => {
  const [crew, maya, jo, sam, ana] = await crewOf(world, 'Maya', 'Jo', 'Sam', 'Ana');
  const run = await postRun(world, maya, crew, { title: '<b>Hills</b>' });
  await Promise.all([rsvp(jo, run, 'in'), rsvp(sam, run, 'considering'), rsvp(ana, run, 'out')]);
  await world.runJobs();
  world.pushes.length = 0;

  await maya.call(api.updateRun, at(run, { paceNote: 'Easy' }));
  await maya.call(api.updateRun, at(run, { spotId: (await addSpot(maya, crew)).id }));
  await world.runJobs();
  await maya.call(api.cancelRun, at(run, { reason: 'Ice' }));
  await maya.call(api.cancelRun, at(run, { reason: 'Ice' }));
  await world.runJobs();

  const told = ['Moved: <b>Hills</b>', 'Cancelled: <b>Hills</b>'];
  for (const [person, expected] of [
    [jo, told],
    [sam, told],
    [ana, []],
    [maya, []],
  ]) {
    expect(titles(world.pushes.filter((push) => push.userId === person.id))).toEqual(expected);
    expect(world.mailbox.mails.filter((mail) => mail.to === person.email)).toMatchObject(
      expected.map((subject) => ({ subject, html: false })),
    );
  }
  expect(await jo.call(api.getBoard, at(crew))).toEqual([]);
  expect(await jo.call(api.listCancelledRuns, at(crew))).toMatchObject([{ cancelReason: 'Ice' }]);
  expect(await ana.call(api.listCancelledRuns, at(crew))).toEqual([]);
  await expect(rsvp(ana, run, 'in')).rejects.toThrow('run_cancelled');
});

test('Add to details appends once, survives a simultaneous edit, and names only people in the thread', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const stranger = await world.person('Stranger');
  const run = await postRun(world, maya, crew, { details: 'Two loops.' });
  const message = await jo.say(run.id, `${mentionToken(maya.id)} ${mentionToken(stranger.id)} bring lights`, {
    mentions: [maya.id, stranger.id],
  });
  const add = () => maya.call(api.addToDetails, at(run, { messageId: message.id }));
  await Promise.all([add(), add(), maya.call(api.updateRun, at(run, { title: 'Night loop' }))]);

  expect(await jo.call(api.getRun, at(run))).toMatchObject({
    title: 'Night loop',
    details: 'Two loops.\n\n— Jo: @Maya @someone bring lights',
    threadCount: 1,
  });
});

test('an edit of the details keeps the lines added since it began, also on a series’ later dates', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const run = await postRun(world, maya, crew, { details: 'Two loops.', weekly: true });
  for (const date of await maya.call(api.getBoard, at(crew))) {
    await maya.call(api.addToDetails, at(date, { messageId: (await maya.say(date.id, 'lights')).id }));
  }
  const allDetails = async () => (await maya.call(api.getBoard, at(crew))).map((date) => date.details);

  await maya.call(api.updateRun, at(run, { details: 'Three.', detailsBefore: 'Two loops.', reach: 'later' }));
  expect(await allDetails()).toEqual(Array(2).fill('Three.\n\n— Maya: lights'));
  const overfull = { details: 'x'.repeat(20_000), detailsBefore: 'Three.' };
  expect((await maya.attempt(api.updateRun, at(run, overfull))).code).toBe('details_full');
  await maya.call(api.updateRun, at(run, { details: 'Three.', detailsBefore: 'Three.\n\n— Maya: lights' }));
  expect((await allDetails())[0]).toBe('Three.');
});

test('moving a spot’s pin tells those who are going there, and changing its note does not', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const spot = await addSpot(maya, crew);
  await postRun(world, jo, crew, { spotId: spot.id });
  await maya.call(api.updateSpot, at(spot, { note: 'By the rack', lat: spot.lat }));
  await maya.call(api.updateSpot, at(spot, { lat: 45.5 }));
  await world.runJobs();
  expect(titles(world.pushes.filter((push) => push.userId === jo.id))).toEqual(['Moved: Bridge loop']);
});

test('a run keeps a spot that was removed', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const spot = await addSpot(maya, crew);
  const run = await postRun(world, maya, crew, { spotId: spot.id });
  await maya.call(api.removeSpot, at(spot));
  expect(await maya.call(api.listSpots, at(crew))).toEqual([]);
  expect((await maya.call(api.getRun, at(run))).spot).toEqual(spot);
});

test('a board costs two queries at every size', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  async function queries() {
    let count = 0;
    const db = world.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (count++, result),
    });
    await readBoard({ ...world.ctx, db }, maya.id, crew.id);
    return count;
  }
  await postRun(world, maya, crew);
  expect(await queries()).toBe(2);
  for (let n = 0; n < 20; n++) await rsvp(jo, await postRun(world, maya, crew), 'in');
  expect(await queries()).toBe(2);
});

test('the latest start that is accepted leaves the Board readable', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await postRun(world, jo, crew, { startsAt: '2199-12-31T23:00:00-10:00', weekly: true });
  expect(await maya.call(api.getBoard, at(crew))).toHaveLength(2);
  await expect(postRun(world, jo, crew, { startsAt: '9999-12-31T23:00:00-10:00' })).rejects.toThrow('startsAt');
});
