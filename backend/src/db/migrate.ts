import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import { migrations } from '../../migrations';
import { jobLogger } from '../core/jobs';
import type { Log } from '../core/parts';
import { openDatabase } from './connect';

const MIGRATION_LOCK = 7_420_001;

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate(pool: pg.Pool, log: Log) {
  const turn = await pool.connect();
  try {
    await turn.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: pool, logger: jobLogger(log) });
    const migrator = new Migrator({
      db: openDatabase(pool),
      provider: { getMigrations: () => Promise.resolve(migrations) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('A migration failed', { cause: error });
  } finally {
    turn.release(true);
  }
}
