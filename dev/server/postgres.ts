import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

function candidates() {
  const { DATABASE_URL, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  // The database that it names may not exist yet.
  if (DATABASE_URL) return [DATABASE_URL, withDatabaseName(DATABASE_URL, 'postgres')];
  const user = encodeURIComponent(PGUSER);
  return [
    `postgres://${user}@127.0.0.1:${PGPORT}/postgres`,
    `postgres://${user}@localhost:${PGPORT}/postgres?host=/var/run/postgresql`,
    `postgres://postgres@127.0.0.1:${PGPORT}/postgres`,
  ];
}

export async function queryOnce(connectionString: string, statement: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** `DATABASE_URL`, or else the PostgreSQL on this machine. */
export async function findPostgres() {
  const faults: string[] = [];
  for (const url of candidates()) {
    try {
      await queryOnce(url, 'select');
      return url;
    } catch (error) {
      faults.push(String(error));
    }
  }
  throw new Error(
    `PostgreSQL can't be reached (${faults[0]}). Start it, or set DATABASE_URL, such as postgres://user:password@127.0.0.1:5432/chatpace.`,
  );
}

export function withDatabaseName(serverUrl: string, name: string) {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

/** A new, empty database for one test or benchmark. */
export async function createScratchDatabase() {
  const serverUrl = await findPostgres();
  const name = `chatpace_scratch_${randomBytes(6).toString('hex')}`;
  await queryOnce(serverUrl, `create database ${name} encoding 'UTF8' template template0`);
  return {
    url: withDatabaseName(serverUrl, name),
    drop: () => queryOnce(serverUrl, `drop database ${name} with (force)`),
  };
}
