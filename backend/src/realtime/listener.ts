import pg from 'pg';
import type { Context } from '../core/context';
import { type Bulletin, BULLETIN_CHANNEL } from '../services/announce';

const RETRY_MS = 500;
const PROBE_MS = 15_000;

/** Holds a LISTEN connection, and makes a new one whenever it is lost. */
export async function listenForBulletins(ctx: Context, onBulletin: (bulletin: Bulletin) => void, onLost: () => void) {
  let current: pg.Client | undefined;
  let live = false;
  let timer: NodeJS.Timeout | undefined;

  async function connect() {
    const client = new pg.Client({
      connectionString: ctx.settings.DATABASE_URL,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    current = client;
    function lose(error: unknown) {
      if (current !== client) return;
      ctx.log.warn(`the LISTEN connection was lost: ${String(error)}`);
      void stop();
      onLost();
      timer = setTimeout(() => void connect(), RETRY_MS);
    }
    client.on('error', lose);
    client.on('notification', ({ payload = '' }) => onBulletin(JSON.parse(payload) as Bulletin));
    try {
      await client.connect();
      await client.query(`listen ${BULLETIN_CHANNEL}`);
      if (current !== client) return;
      live = true;
      // A connection that dies silently is noticed only by using it.
      timer = setInterval(() => void client.query('select').catch(lose), PROBE_MS);
    } catch (error) {
      lose(error);
    }
  }

  async function stop() {
    const client = current;
    [current, live] = [undefined, false];
    clearTimeout(timer);
    await client?.end();
  }

  await connect();
  return { isLive: () => live, stop };
}
