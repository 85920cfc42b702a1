import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { registerApi } from './api';
import type { Context } from './core/context';
import type { ServerParts } from './core/parts';
import { tryingSetting } from './core/settings';
import { openDatabase, openPool } from './db/connect';
import { migrate } from './db/migrate';
import { createHttp } from './http';
import { registerPages } from './pages';
import { registerRealtime } from './realtime';
import { loadPushSender } from './services/notifications/devices';
import { startWorker } from './tasks/worker';

const STATEMENT_DEADLINE_MS = 60_000;

/** Migrates the database and builds the server. `prepare` sees Fastify before any route is added. */
export async function createServer(
  parts: ServerParts,
  prepare?: (app: FastifyInstance, ctx: Context) => Promise<void> | void,
) {
  const { DATABASE_URL, HOST, PORT, PUSH_SENDER_MODULE } = parts.settings;
  const app = await createHttp(parts.settings);
  const pool = openPool(DATABASE_URL, (error) => app.log.warn(`a database connection ended: ${error.message}`));
  const ctx: Context = { ...parts, db: openDatabase(pool, STATEMENT_DEADLINE_MS), log: app.log };

  await tryingSetting('DATABASE_URL', () => pool.query('select'));
  await migrate(pool, app.log);
  if (PUSH_SENDER_MODULE)
    ctx.push = await tryingSetting('PUSH_SENDER_MODULE', () => loadPushSender(ctx, PUSH_SENDER_MODULE));
  await prepare?.(app, ctx);
  await app.register((scope) => registerRealtime(scope, ctx));
  await registerApi(app, ctx);
  await app.register((scope) => registerPages(scope, ctx));
  await app.register(staticFiles, { root: new URL('../public', import.meta.url), wildcard: false, maxAge: '1d' });

  let worker: Runner | undefined;
  return {
    app,
    ctx,
    pool,
    /** Resolves to the address that it serves on. */
    listen: () => tryingSetting('HOST or PORT', () => app.listen({ host: HOST, port: PORT })),
    /** Starts taking background jobs, and the every-minute tick. */
    async work() {
      worker = await startWorker(ctx, pool);
    },
    async stop() {
      await Promise.all([app.close(), worker?.stop()]);
      await pool.end();
    },
  };
}
