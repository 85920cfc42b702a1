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

/** Queues the job once for each payload. Inside a transaction, they exist only if that commits. */
export async function queueJobs<Payload>({ db }: Context, job: Job<Payload>, payloads: Payload[], delayMs = 0) {
  if (payloads.length === 0) return;
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_record(null::graphile_worker.job_spec, json_build_object(
        'identifier', ${job.name}::text, 'payload', payload, 'max_attempts', ${job.maxAttempts}::integer,
        'run_at', now() + ${delayMs} * interval '1 ms'
      ))
      from json_array_elements(${JSON.stringify(payloads)}) as payload
    ))
  `.execute(db);
}

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export const jobLogger = (log: Log) => new Logger(() => (level, message) => log[LEVELS[level]](message));
