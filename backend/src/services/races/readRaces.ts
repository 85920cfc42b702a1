import type { Race } from '@chatpace/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { participantSeenBy, racesSeenBy, sharesSeenBy } from '../access/races';
import { finisherZone, isStamped } from './stamps';

export async function listRaces(ctx: Context, userId: string, onlyId?: string): Promise<Race[]> {
  const query = racesSeenBy(ctx.db, userId)
    .select(['id', 'ownerId', 'name', 'kind', 'date', 'location', 'distanceKm', 'sourceUrl', 'details', finisherZone])
    .select((eb) => [
      sharesSeenBy(userId).as('crewIds'),
      jsonArrayFrom(
        eb
          .selectFrom('raceParticipants')
          .select(['userId', 'status', 'finishSeconds'])
          .whereRef('raceId', '=', 'races.id')
          .where(participantSeenBy(userId))
          .orderBy('userId'),
      ).as('participants'),
    ])
    .orderBy('date')
    .orderBy('id');
  const rows = await (onlyId ? query.where('id', '=', onlyId) : query).execute();
  const now = ctx.clock.now();
  return rows.map(({ finisherZone, ...race }) => ({
    ...race,
    stamped: isStamped({ date: race.date, finisherZone }, now),
  }));
}

export async function readRace(ctx: Context, userId: string, raceId: string) {
  const [race] = await listRaces(ctx, userId, raceId);
  if (!race) throw notFound();
  return race;
}
