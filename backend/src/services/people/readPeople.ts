import { type Acquaintance, type Person, photoPath } from '@chatpace/contract';
import type { Context } from '../../core/context';
import type { Row } from '../../db/connect';
import { crewmatesOf, peopleKnownTo, requireAcquaintance } from '../access/people';
import { onBoard, runsSeenBy } from '../access/runs';

const UPCOMING_SHOWN = 20;

export const toPerson = ({
  id,
  displayName,
  avatarId,
}: Pick<Row<'users'>, 'id' | 'displayName' | 'avatarId'>): Person => ({
  id,
  displayName: displayName ?? '',
  avatarUrl: avatarId && photoPath(avatarId),
});

export const listPeople = async ({ db }: Context, userId: string) =>
  (await peopleKnownTo(db, userId).orderBy('id').execute()).map(toPerson);

export async function readAcquaintance(ctx: Context, userId: string, otherId: string): Promise<Acquaintance> {
  const { db } = ctx;
  const person = await requireAcquaintance(ctx, userId, otherId);
  const runsInFor = (id: string) =>
    db.selectFrom('rsvps').select('runId').where('rsvps.userId', '=', id).where('status', '=', 'in');
  const theirRuns = runsSeenBy(ctx, userId).where('runs.id', 'in', runsInFor(otherId));

  const [shared, together, upcoming, block] = await Promise.all([
    crewmatesOf(db, userId)
      .select('mine.crewId')
      .where('theirs.userId', '=', otherId)
      .orderBy('mine.joinedAt')
      .execute(),
    theirRuns
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where('runs.id', 'in', runsInFor(userId))
      .where('state', '<>', 'cancelled')
      .where((eb) => eb.not(onBoard(ctx)))
      .executeTakeFirstOrThrow(),
    theirRuns
      .select(['runs.id', 'runs.crewId', 'title', 'activity', 'startsAt'])
      .where(onBoard(ctx))
      .orderBy('startsAt')
      .limit(UPCOMING_SHOWN)
      .execute(),
    db
      .selectFrom('blocks')
      .select('userId')
      .where('userId', 'in', [userId, otherId])
      .where('blockedId', 'in', [userId, otherId])
      .executeTakeFirst(),
  ]);
  return {
    ...toPerson(person),
    sharedCrewIds: shared.map((row) => row.crewId),
    runsTogether: together.count,
    upcomingRuns: upcoming.map((run) => ({ ...run, startsAt: run.startsAt.toISOString() })),
    canMessage: shared.length > 0 && !block,
  };
}
