import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { announceToUserAndCrews } from '../announce';

/** Tells its owner, and the crews that have the race at this point. PostgreSQL sends the same bulletin only once a transaction. */
export async function announceRace(ctx: Context, raceId: string) {
  const race = await ctx.db
    .selectFrom('races')
    .select([
      'ownerId',
      sql<string[]>`array(select crew_id from race_shares where race_id = races.id order by 1)`.as('crewIds'),
    ])
    .where('id', '=', raceId)
    .executeTakeFirst();
  if (race) await announceToUserAndCrews(ctx, race.ownerId, race.crewIds, { type: 'race.changed', raceId });
}
