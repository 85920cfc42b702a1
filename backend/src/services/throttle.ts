import { sql } from 'kysely';
import type { Context } from '../core/context';
import { sha256 } from '../core/hash';
import { Refusal } from '../core/refusal';

export interface Allowance {
  max: number;
  perMs: number;
}

/** Counts one use of `key` across all processes, and refuses past the allowance. Call it outside any transaction. */
export async function throttle({ db, clock }: Context, key: string, { max, perMs }: Allowance) {
  const now = clock.now();
  const resetsAt = new Date(now.getTime() + perMs);
  const lapsed = sql`throttles.resets_at <= ${now}`;
  const { used } = await db
    .insertInto('throttles')
    .values({ keyHash: sha256(`${perMs}:${key}`), used: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else throttles.used + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else throttles.resets_at end`,
      }),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  if (used > max) throw new Refusal('slow_down');
}

export async function sweepThrottles({ db, clock }: Context) {
  await db.deleteFrom('throttles').where('resetsAt', '<=', clock.now()).execute();
}
