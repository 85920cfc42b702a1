import { HOUR_MS, mentionToken, NewRace } from '@chatpace/contract';
import type { z } from 'zod';
import { atomically, type Context } from '../../../backend/src/core/context';
import { openDm } from '../../../backend/src/services/chat/conversations';
import { joinCrew } from '../../../backend/src/services/crews/joinCrew';
import { createCrew } from '../../../backend/src/services/crews/saveCrew';
import { createRace } from '../../../backend/src/services/races/saveRace';
import { setRaceStatus } from '../../../backend/src/services/races/takePart';
import { cancelRun } from '../../../backend/src/services/runs/cancelRun';
import { createSpot } from '../../../backend/src/services/spots';
import { createStage } from './stage';

async function play(real: Context) {
  const { ctx, on, day, goTo, person, say, run, photo, react } = createStage(real);
  const nextWeekday = (weekday: number) => ((weekday - new Date().getDay() + 12) % 7) + 2;

  goTo(on(-40, 9));
  const maya = await person('Maya Okafor', 'maya');
  const jo = await person('Jo Lindqvist', 'jo');
  const sam = await person('Sam Reyes', 'sam');
  const priya = await person('Priya Nair', 'priya');
  const dae = await person('Dae-ho Kim', 'daeho');
  const ana = await person('Ana Simões', 'ana');
  await person('Noor (no crew yet)', 'noor');

  async function crewOf(ownerId: string, memberIds: string[], fields: Parameters<typeof createCrew>[2]) {
    const { id, inviteCode = '' } = await createCrew(ctx, ownerId, fields);
    for (const memberId of memberIds) await joinCrew(ctx, memberId, { inviteCode });
    return id;
  }
  const crew = await crewOf(maya, [jo, sam, priya, dae, ana], {
    name: 'Eastbank Harriers',
    description: 'All paces. We wait at every bridge.',
    visibility: 'private',
  });
  const riders = await crewOf(sam, [maya, dae], {
    name: 'Gravel and Grounds',
    description: 'Slow rides to good coffee.',
    visibility: 'public',
  });

  const spot = async (name: string, lat: number, lng: number, note: string) =>
    (await createSpot(ctx, maya, crew, { name, lat, lng, note })).id;
  const boathouse = await spot('Boathouse steps', 45.4692, -122.6641, 'Free parking before 8');
  const trailhead = await spot('Lower trailhead', 45.5359, -122.7126, 'By the map board. Toilets open at 7');
  const track = await spot('College track', 45.5001, -122.6105, 'Use the side gate');

  async function race(
    ownerId: string,
    fields: z.input<typeof NewRace>,
    parts: Record<string, Parameters<typeof setRaceStatus>[3]>,
  ) {
    const { id } = await createRace(ctx, ownerId, NewRace.parse({ crewIds: [crew], status: 'registered', ...fields }));
    for (const [userId, part] of Object.entries(parts)) await setRaceStatus(ctx, userId, id, part);
  }

  goTo(on(-20, 19));
  await race(
    sam,
    { name: 'Larch Mountain Trail', kind: 'trail', date: day(-26), location: 'Corbett, OR', distanceKm: 50 },
    {
      [sam]: { status: 'finished', finishSeconds: 22_867 },
      [maya]: { status: 'finished', finishSeconds: 24_312 },
      [ana]: { status: 'crewing' },
      [jo]: { status: 'pacing' },
    },
  );
  const summit = await run(
    jo,
    crew,
    on(-5, 7),
    { title: 'Sunrise summit', spotId: trailhead, distanceKm: 14 },
    { in: [maya, sam, priya, dae] },
  );
  await run(
    maya,
    crew,
    on(-9, 6, 30),
    { title: 'Two bridges', spotId: boathouse, distanceKm: 8 },
    { in: [jo, ana, priya] },
  );
  const icy = await run(dae, crew, on(-3, 18), { title: 'Hill repeats', spotId: trailhead }, { in: [sam] });
  await cancelRun(ctx, dae, icy, { reason: 'Black ice on the climb', reach: 'this' });

  goTo(on(-5, 10));
  await react(await photo(priya, summit, 'sunrise'), '😍', [maya, jo]);
  await photo(dae, summit, 'ridge');
  await say(jo, summit, 'Worth the alarm.');
  await react(await photo(priya, crew, 'sunrise'), '🔥', [maya, ana, sam]);
  await say(ana, crew, 'I can’t believe I slept through this');

  goTo(on(-1, 12));
  await run(
    sam,
    riders,
    on(nextWeekday(6), 9),
    { title: 'Orchard loop', activity: 'ride', distanceKm: 55, paceNote: 'No drop' },
    { considering: [maya] },
  );
  await say(dae, riders, 'Fenders on, please. I’m looking at you, Sam');
  await run(
    dae,
    crew,
    on(nextWeekday(2), 18, 30),
    { title: 'Track: 6 × 800', spotId: track, paceNote: '5K effort', weekly: true },
    { in: [ana] },
  );
  await race(
    maya,
    { name: 'Rose City Marathon', kind: 'road', date: day(101), location: 'Portland, OR', distanceKm: 42.195 },
    { [jo]: { status: 'registered' }, [dae]: { status: 'pacing' } },
  );
  await race(
    priya,
    { name: 'Mitten Dash', kind: 'local5k', date: day(16), location: 'Laurel Park', distanceKm: 5 },
    { [ana]: { status: 'running' }, [dae]: { status: 'running' } },
  );
  await run(
    jo,
    crew,
    on(nextWeekday(0), 8),
    { title: 'Forest long run', spotId: trailhead, distanceKm: 21, paceNote: 'Chatty' },
    { in: [sam, dae], considering: [priya] },
  );

  goTo(new Date(Date.now() - 2 * HOUR_MS));
  const details = 'Over the bridge, down the esplanade and back. We regroup at the fountain.';
  const next = await run(
    priya,
    crew,
    on(1, 6, 30),
    { title: 'Bridge loop', spotId: boathouse, distanceKm: 8, paceNote: 'Easy, 6:00 /km', details },
    { in: [jo, sam], considering: [ana, dae] },
  );
  await say(sam, next, 'The underpass lights are out, so bring a headlamp');
  await say(ana, next, 'In if my calf behaves');
  const coffee = await say(priya, crew, { body: `${mentionToken(maya)} coffee after?`, mentions: [maya] });
  await react(coffee, '☕', [maya, jo, sam]);
  await say(maya, crew, { body: 'Always. First round is mine', replyToId: coffee });
  await race(
    sam,
    { name: 'Obsidian Ridge Ultra', kind: 'trail', date: day(149), location: 'Sisters, OR', distanceKm: 50 },
    { [jo]: { status: 'running' }, [ana]: { status: 'crewing' } },
  );
  await say(sam, crew, 'Entries opened today. Who’s coming?');

  const { id: dm } = await openDm(ctx, jo, maya);
  await say(maya, dm, 'Thanks for the long run pep talk');
  await say(jo, dm, { kind: 'gif', gifId: 'high-five' });
  await say(jo, dm, 'Any time. Want a lift on Sunday?');
}

/** Fills a database that has no users yet with a crew's last month, dated from today. */
export async function fillDemo(ctx: Context) {
  if (!(await ctx.db.selectFrom('users').select('id').executeTakeFirst())) await atomically(ctx, play);
}
