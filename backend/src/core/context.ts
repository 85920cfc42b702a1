import type { Database } from '../db/connect';
import { isDatabaseFault } from '../db/faults';
import type { Log, ServerParts } from './parts';

/** What every service is given. */
export interface Context extends ServerParts {
  db: Database;
  log: Log;
}

const DEADLOCK_TRIES = 4;

/**
 * Runs `work` in one transaction, or inside the one that `ctx` is already in.
 * The loser of a deadlock runs again, so `work` touches nothing but the database.
 */
export async function atomically<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx);
  for (let tries = 1; ; tries++) {
    try {
      return await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
    } catch (error) {
      if (tries === DEADLOCK_TRIES || !isDatabaseFault(error, 'deadlock')) throw error;
    }
  }
}
