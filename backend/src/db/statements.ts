import { type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import type pg from 'pg';

/** Starts a statement that each connection plans once, and keeps under this name. Its text must never vary. */
export const preparedAs = (name: string) => sql.raw(`/* prepared as ${name} */`);

const nameOf = (text: string) => /^\s*\/\* prepared as (\w+)/.exec(text)?.[1];

/**
 * The pool as Kysely sees it, since Kysely can neither name a statement nor give it a deadline. A connection that died
 * silently would hold up every send behind it, so one that misses the deadline is ended, and the pool makes another.
 */
export const poolForKysely = (pool: pg.Pool, deadlineMs?: number): PostgresPool => ({
  async connect() {
    const client = await pool.connect();
    function query(text: string, values: unknown[]) {
      const timer = deadlineMs && setTimeout(() => void client.end(), deadlineMs);
      return client.query({ name: nameOf(text), text, values }).finally(() => clearTimeout(timer));
    }
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: (broken?: boolean) => client.release(broken),
    };
  },
  end: () => pool.end(),
});
