import { run, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../core/context';
import { type Job, jobLogger } from '../core/jobs';
import { gatherUnpushed } from '../services/notifications/pushMessages';
import * as jobs from './jobs';
import { tickJob } from './tick';

const JOBS_AT_ONCE = 4;
const GATHER_MS = 750;

export function workerOptions(ctx: Context, pgPool: pg.Pool): RunnerOptions {
  const tasks = Object.values<Job<unknown>>(jobs).map((job): [string, Task] => [
    job.name,
    (payload) => job.run(ctx, payload),
  ]);
  return { pgPool, taskList: Object.fromEntries(tasks), logger: jobLogger(ctx.log), noHandleSignals: true };
}

export async function startWorker(ctx: Context, pgPool: pg.Pool) {
  const crontab = `* * * * * ${tickJob.name} ?max=${tickJob.maxAttempts}&priority=-1`;
  const runner = await run({ ...workerOptions(ctx, pgPool), concurrency: JOBS_AT_ONCE, crontab });
  if (ctx.push) {
    const warn = (error: unknown) => ctx.log.warn(`pushes could not be gathered: ${String(error)}`);
    const timer = setInterval(() => void gatherUnpushed(ctx).catch(warn), GATHER_MS);
    runner.events.once('stop', () => clearInterval(timer));
  }
  return runner;
}
