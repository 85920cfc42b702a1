import { RUN_LASTS_MS } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';

/** The contract's `stateAt(run) === 'upcoming'`, for the `runs` row in scope. */
export const onBoard = ({ clock }: Context) =>
  sql<boolean>`(runs.state = 'upcoming' and runs.starts_at > ${new Date(clock.now().getTime() - RUN_LASTS_MS)})`;

/** Members see every upcoming run. Of the rest, a page joiner sees those since the crew went public. */
export const runsSeenBy = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('runs')
    .innerJoin('memberships', 'memberships.crewId', 'runs.crewId')
    .where('memberships.userId', '=', userId)
    .where(
      sql<boolean>`(${onBoard(ctx)} or coalesce(runs.cancelled_at, runs.starts_at) >= coalesce(memberships.visible_from, '-infinity'))`,
    );
