import { DAY_MS } from '@chatpace/contract';
import { atomically, type Context } from '../core/context';
import { sha256 } from '../core/hash';
import { Refusal } from '../core/refusal';

const REMEMBERED_MS = 30 * DAY_MS;

export type Once = <T>(write: (ctx: Context) => Promise<T>) => Promise<T>;

/**
 * Runs a write unless one with its key has succeeded. A phone sends a write again when no answer comes, and either
 * copy can arrive after later writes, which it would undo.
 */
export const onceFor =
  (outer: Context, userId?: string, key?: string): Once =>
  (write) =>
    atomically(outer, async (ctx) => {
      if (key)
        await ctx.db
          .insertInto('writeKeys')
          .values({ keyHash: sha256(`${userId}:${key}`), usedAt: ctx.clock.now() })
          .onConflict((conflict) => conflict.doNothing())
          .returning('keyHash')
          .executeTakeFirstOrThrow(() => new Refusal('already_done'));
      return write(ctx);
    });

export async function sweepWriteKeys({ db, clock }: Context) {
  await db
    .deleteFrom('writeKeys')
    .where('usedAt', '<', new Date(clock.now().getTime() - REMEMBERED_MS))
    .execute();
}
