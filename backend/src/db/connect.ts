import { CamelCasePlugin, Kysely, PostgresDialect, type Selectable } from 'kysely';
import pg from 'pg';
import { namingStatements } from './prepared';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Row<T extends keyof Tables> = Selectable<Tables[T]>;

export const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;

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
    // Compiling a plan takes PostgreSQL far longer than running any of ours.
    options: '-c jit=off',
  });
  // A connection that PostgreSQL ends emits an error, idle or not. Unheard, it would end the process.
  pool.on('error', onFault);
  pool.on('connect', (client) => client.on('error', onFault));
  return pool;
}

export function openDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: namingStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
