import { sql } from 'kysely';
import { vi } from 'vitest';
import { atomically } from '../../backend/src/core/context';

const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/**
 * Keeps the transaction of `first` open until `second` has finished or waits for it, and then through `meanwhile`.
 * Resolves to both results.
 */
export async function overlap(world, first, second, meanwhile = undefined) {
  const results = await atomically(world.ctx, async (ctx) => {
    let done = false;
    const both = [await first(ctx), second().finally(() => (done = true))];
    await vi.waitUntil(async () => done || (await blocked.execute(world.db)).rows.length > 0, 15_000);
    await meanwhile?.();
    return both;
  });
  return Promise.all(results);
}
