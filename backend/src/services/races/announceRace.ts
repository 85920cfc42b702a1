import type { Context } from '../../core/context';
import { raceViewerIds } from '../access/races';
import { announce } from '../announce';

/** Tells those who see the race now, and any who saw it before this change. */
export async function announceRace(ctx: Context, raceId: string, formerViewers: string[] = []) {
  await announce(ctx, [...formerViewers, ...(await raceViewerIds(ctx, raceId))], { type: 'race.changed', raceId });
}
