import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import type { Database } from '../../db/connect';

/** Only the columns that one user may know of another. */
export const peopleKnownTo = (db: Database, userId: string) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarId'])
    .where('id', 'in', db.selectFrom('acquaintances').select('otherId').where('userId', '=', userId));

export const requireAcquaintance = ({ db }: Context, userId: string, otherId: string) =>
  peopleKnownTo(db, userId).where('id', '=', otherId).executeTakeFirstOrThrow(notFound);

export async function idsOfThoseWhoKnow({ db }: Context, userId: string) {
  const rows = await db.selectFrom('acquaintances').select('userId').distinct().where('otherId', '=', userId).execute();
  return rows.map((row) => row.userId);
}

/** A row for each crew that the user shares with each other person. */
export const crewmatesOf = (db: Database, userId: string) =>
  db
    .selectFrom('memberships as mine')
    .innerJoin('memberships as theirs', 'theirs.crewId', 'mine.crewId')
    .where('mine.userId', '=', userId)
    .where('theirs.userId', '<>', userId);
