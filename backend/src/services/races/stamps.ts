import { DAY_MS } from '@chatpace/contract';
import { sql } from 'kysely';
import { atomically, type Context } from '../../core/context';
import { dayIn } from '../../core/zones';
import { announceRace } from './announceRace';

/** For the `races` row in scope: its owner's time zone if they have finished it, and otherwise null. */
export const finisherZone = sql<string | null>`(
  select time_zone from race_participants owner join users on users.id = owner.user_id
  where owner.race_id = races.id and owner.user_id = races.owner_id and owner.status = 'finished'
)`.as('finisherZone');

export const isStamped = (race: { date: string; finisherZone: string | null }, now: Date) =>
  race.finisherZone !== null && race.date <= dayIn(now, race.finisherZone);

/** Races whose day it may be, somewhere on Earth. */
function aroundToday({ clock }: Context) {
  const day = (days: number) => dayIn(new Date(clock.now().getTime() + days * DAY_MS), 'UTC');
  return sql<boolean>`races.date between ${day(-2)} and ${day(1)}`;
}

/** Tells open apps of a stamp that race day has brought. */
export function announceStamps(outer: Context) {
  return atomically(outer, async (ctx) => {
    const races = await ctx.db
      .selectFrom('races')
      .select(['id', 'date', finisherZone])
      .where('stampAnnounced', '=', false)
      .where(aroundToday(ctx))
      .execute();
    for (const { id } of races.filter((race) => isStamped(race, ctx.clock.now()))) {
      await ctx.db.updateTable('races').set({ stampAnnounced: true }).where('id', '=', id).execute();
      await announceRace(ctx, id);
    }
  });
}

/** A new time zone can put the owner on the other side of race day's midnight. */
export async function reviewStamps(ctx: Context, ownerId: string) {
  const races = await ctx.db
    .updateTable('races')
    .set({ stampAnnounced: false })
    .where('ownerId', '=', ownerId)
    .where(aroundToday(ctx))
    .returning('id')
    .execute();
  for (const { id } of races) await announceRace(ctx, id);
}
