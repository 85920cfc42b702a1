import type { Context } from '../../core/context';
import type { Standing } from '../access/crews';
import { onBoard } from '../access/runs';

/** Ends a leaver's upcoming RSVPs, and with them their reminders. Their upcoming and weekly runs pass to the owner. */
export async function releaseRuns(
  ctx: Context,
  { crewId, userId, ownerId }: Pick<Standing, 'crewId' | 'userId' | 'ownerId'>,
) {
  const { db } = ctx;
  const theirs = { crewId, createdBy: userId };
  await db
    .updateTable('runSeries')
    .set({ createdBy: ownerId })
    .where((eb) => eb.and(theirs))
    .execute();
  await db
    .updateTable('runs')
    .set({ createdBy: ownerId })
    .where((eb) => eb.and(theirs))
    .where(onBoard(ctx))
    .execute();
  const upcoming = db.selectFrom('runs').select('id').where('crewId', '=', crewId).where(onBoard(ctx));
  await db.deleteFrom('rsvps').where('userId', '=', userId).where('runId', 'in', upcoming).execute();
}
