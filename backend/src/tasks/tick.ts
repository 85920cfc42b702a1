import type { Context } from '../core/context';
import type { Job } from '../core/jobs';
import * as steps from './everyMinute';

/** A step that fails stops no other, and is tried again on the next minute. */
export async function tick(ctx: Context) {
  const outcomes = await Promise.allSettled(Object.values(steps).map((step) => step(ctx)));
  const faults = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason as unknown] : []));
  if (faults.length > 0) throw new AggregateError(faults, faults.map(String).join('; '));
}

export const tickJob: Job<unknown> = { name: 'tick', maxAttempts: 1, run: tick };
