import { type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import type pg from 'pg';

/** Starts a statement that each connection plans once, and keeps under this name. Its text must never vary. */
export const preparedAs = (name: string) => sql.raw(`/* prepared as ${name} */`);

const nameOf = (text: string) => /^\s*\/\* prepared as (\w+)/.exec(text)?.[1];

/** The pool as Kysely sees it, since Kysely has no way of its own to name a statement. */
export const namingStatements = (pool: pg.Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) => client.query({ name: nameOf(text), text, values });
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: (broken?: boolean) => client.release(broken),
    };
  },
  end: () => pool.end(),
});
