import { Logger } from 'graphile-worker';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Log } from './parts';

/** Background work. Its payload holds ids and no text, and it checks access again when it runs. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  run(ctx: Context, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if that commits. */
export async function queueJob<Payload>({ db }: Context, job: Job<Payload>, payload: Payload) {
  await sql`select from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttempts})`.execute(
    db,
  );
}

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export const jobLogger = (log: Log) => new Logger(() => (level, message) => log[LEVELS[level]](message));
