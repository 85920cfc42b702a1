import type { StatusChange } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import type { Database } from '../../db/connect';
import { requireRaceViewer } from '../access/races';
import { announceRace } from './announceRace';
import { readRace } from './readRaces';

function changeOwnPart(
  outer: Context,
  userId: string,
  raceId: string,
  change: (db: Database) => { execute(): Promise<unknown> },
) {
  return atomically(outer, async (ctx) => {
    await requireRaceViewer(ctx, userId, raceId);
    await change(ctx.db).execute();
    await announceRace(ctx, raceId);
    return readRace(ctx, userId, raceId);
  });
}

/** A finish time that is left out stays as it was, and goes with any other status. */
export function setRaceStatus(ctx: Context, userId: string, raceId: string, { status, finishSeconds }: StatusChange) {
  const part = { status, finishSeconds: status === 'finished' ? finishSeconds : null };
  return changeOwnPart(ctx, userId, raceId, (db) =>
    db
      .insertInto('raceParticipants')
      .values({ raceId, userId, ...part })
      .onConflict((conflict) => conflict.columns(['raceId', 'userId']).doUpdateSet(part)),
  );
}

export const joinRace = (ctx: Context, userId: string, raceId: string) =>
  changeOwnPart(ctx, userId, raceId, (db) =>
    db
      .insertInto('raceParticipants')
      .values({ raceId, userId, status: 'running' })
      .onConflict((conflict) => conflict.doNothing()),
  );

export const leaveRace = (ctx: Context, userId: string, raceId: string) =>
  changeOwnPart(ctx, userId, raceId, (db) =>
    db.deleteFrom('raceParticipants').where((eb) => eb.and({ raceId, userId })),
  );
