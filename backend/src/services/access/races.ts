import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import type { Database } from '../../db/connect';

export const racesSeenBy = (db: Database, userId: string) =>
  db.selectFrom('races').where(sql<boolean>`races.id in (
    select id from races where owner_id = ${userId}
    union all
    select race_id from race_shares join memberships using (crew_id) where user_id = ${userId}
  )`);

/** The viewer's crews that have the `races` row in scope. For its owner, that is every share. */
export const sharesSeenBy = (userId: string) => sql<string[]>`array(
  select crew_id from race_shares join memberships using (crew_id)
  where race_id = races.id and user_id = ${userId} order by crew_id
)`;

/** A viewer sees themselves, and the participants who are with them in a crew that has the race. */
export const participantSeenBy = (userId: string) => sql<boolean>`(
  race_participants.user_id = ${userId} or exists (
    select from memberships theirs
    where theirs.user_id = race_participants.user_id and theirs.crew_id = any(${sharesSeenBy(userId)})
    offset 0
  )
)`;

/** In a transaction this also makes the race's writes take turns. */
export function requireRaceViewer({ db }: Context, userId: string, raceId: string) {
  return racesSeenBy(db, userId)
    .select('ownerId')
    .where('id', '=', raceId)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
}

export async function requireRaceOwner(ctx: Context, userId: string, raceId: string) {
  if ((await requireRaceViewer(ctx, userId, raceId)).ownerId !== userId) throw new Refusal('not_allowed');
}
