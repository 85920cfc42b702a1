import pg from 'pg';
import { findPostgres, queryOnce, withDatabaseName } from './postgres';

const USUAL_NAME = 'chatpace_dev';

/** The database to develop on, made if need be. It is a demo database only if it was empty when dev first used it. */
export async function openDevDatabase() {
  const serverUrl = await findPostgres();
  const url = process.env.DATABASE_URL || withDatabaseName(serverUrl, USUAL_NAME);
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (
    url !== serverUrl &&
    !(await queryOnce(serverUrl, 'select from pg_database where datname = $1', [name])).rowCount
  ) {
    await queryOnce(serverUrl, `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  }

  const tables = await queryOnce(
    url,
    `select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (!tables.rowCount) await queryOnce(url, 'create schema if not exists dev; create table dev.chatpace_demo ()');
  const marks = await queryOnce(url, `select from pg_tables where (schemaname, tablename) = ('dev', 'chatpace_demo')`);
  return { url, isDemo: Boolean(marks.rowCount) };
}
