import { api } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { setRsvp } from '../../backend/src/services/runs/rsvp';
import { tick } from '../../backend/src/tasks/tick';
import { overlap } from '../support/overlap';
import { sharedWorld } from '../support/sharedWorld';
import { at, postRun, rsvp } from '../support/things';

const world = sharedWorld();

/** Jo, in Berlin, is In for a run on the Monday after the clocks go forward. */
async function joIsIn(now = '2031-03-25T12:00Z') {
  world.clock.set(now);
  const [maya, jo] = [await world.person('Maya'), await world.person('Jo', { timeZone: 'Europe/Berlin' })];
  const crew = await world.crew(maya, [jo]);
  const run = await postRun(world, maya, crew, { startsAt: '2031-03-31T09:00:00+02:00' });
  await rsvp(jo, run, 'in');
  async function remindersBy(moment) {
    world.clock.set(moment);
    await world.tick();
    return world.pushes.filter((push) => push.userId === jo.id && /^(Today|Tomorrow):/.test(push.title)).length;
  }
  return { maya, jo, crew, run, remindersBy };
}

test('an RSVP made before a clock change is reminded at 18:00 local time, once, also with two processes', async () => {
  const { jo, run, remindersBy } = await joIsIn();
  expect(await remindersBy('2031-03-30T17:59:00+02:00')).toBe(0);

  const { server } = await world.addServer();
  world.clock.set('2031-03-30T18:00:00+02:00');
  await Promise.all([tick(server.ctx), tick(world.ctx)]);
  expect(await remindersBy('2031-03-30T18:00:00+02:00')).toBe(1);

  await rsvp(jo, run, 'out');
  await rsvp(jo, run, 'in');
  await jo.call(api.updateMe, { body: { timeZone: 'Europe/London' } });
  expect(await remindersBy('2031-03-30T21:00:00+02:00')).toBe(1);
});

test.each([
  ['the run is cancelled', ({ maya, run }) => maya.call(api.cancelRun, at(run, {}))],
  ['they are Out', ({ jo, run }) => rsvp(jo, run, 'out')],
  ['they muted everything', ({ jo, crew }) => jo.call(api.mute, at(crew, { level: 'everything' }))],
  ['they turned reminders off', ({ jo }) => jo.call(api.updateMe, { body: { notifyReminders: false } })],
])('there is no reminder when %s', async (_, change) => {
  const scene = await joIsIn();
  await change(scene);
  expect(await scene.remindersBy('2031-03-30T18:00:00+02:00')).toBe(0);
});

test('an RSVP made after 18:00 the day before gets none', async () => {
  const { remindersBy } = await joIsIn('2031-03-30T18:01:00+02:00');
  expect(await remindersBy('2031-03-30T18:05:00+02:00')).toBe(0);
});

test('a new time zone reschedules, and a mute of messages lets the reminder through', async () => {
  const { jo, crew, remindersBy } = await joIsIn();
  await jo.call(api.mute, at(crew, {}));
  await jo.call(api.updateMe, { body: { timeZone: 'Asia/Kathmandu' } });
  expect(await remindersBy('2031-03-30T17:59:00+05:45')).toBe(0);
  expect(await remindersBy('2031-03-30T18:00:00+05:45')).toBe(1);
});

test('a run moved to another day gets a new reminder, and one moved within its day does not', async () => {
  const { maya, run, remindersBy } = await joIsIn();
  expect(await remindersBy('2031-03-30T18:00:00+02:00')).toBe(1);
  await maya.call(api.updateRun, at(run, { startsAt: '2031-03-31T10:00:00+02:00' }));
  expect(await remindersBy('2031-03-30T19:00:00+02:00')).toBe(1);

  await maya.call(api.updateRun, at(run, { startsAt: '2031-04-02T10:00:00+02:00' }));
  expect(await remindersBy('2031-04-01T17:59:00+02:00')).toBe(1);
  expect(await remindersBy('2031-04-01T18:00:00+02:00')).toBe(2);
});

test('with push off, nothing is marked as sent', async () => {
  const { remindersBy } = await joIsIn();
  world.clock.set('2031-03-30T18:00:00+02:00');
  await tick({ ...world.ctx, push: null });
  expect(await remindersBy('2031-03-30T17:00:00+02:00')).toBe(0);
  expect(await remindersBy('2031-03-30T18:01:00+02:00')).toBe(1);
});

test('an RSVP and a new time zone that arrive together are reminded in the new zone', async () => {
  const { jo, run, remindersBy } = await joIsIn();
  await rsvp(jo, run, 'out');
  await overlap(
    world,
    (ctx) => setRsvp(ctx, jo.id, run.id, 'in'),
    () => jo.call(api.updateMe, { body: { timeZone: 'America/New_York' } }),
  );
  expect(await remindersBy('2031-03-30T17:59:00-04:00')).toBe(0);
  expect(await remindersBy('2031-03-30T18:00:00-04:00')).toBe(1);
});
