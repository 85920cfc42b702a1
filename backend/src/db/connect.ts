import { CamelCasePlugin, Kysely, PostgresDialect, type Selectable } from 'kysely';
import pg from 'pg';
import { poolForKysely } from './statements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Row<T extends keyof Tables> = Selectable<Tables[T]>;

export const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
/** Our queries are short look-ups. By default PostgreSQL would spend longer compiling them, or scan as if on a spinning disk. */
const PLANNER_SETTINGS = 'set jit = off; set random_page_cost = 1.1';

export function openPool(connectionString: string, onFault: (error: Error) => void) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types don't say so.
    async onConnect(client) {
      await client.on('error', onFault).query(PLANNER_SETTINGS);
      client.off('error', onFault);
    },
  });
  // A connection that PostgreSQL ends emits an error, idle or not. Unheard, it would end the process.
  pool.on('error', onFault);
  pool.on('connect', (client) => client.on('error', onFault));
  return pool;
}

export function openDatabase(pool: pg.Pool, deadlineMs?: number): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: poolForKysely(pool, deadlineMs) }),
    plugins: [new CamelCasePlugin()],
  });
}
