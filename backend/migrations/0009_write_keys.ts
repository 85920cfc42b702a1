import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table write_keys (
      key_hash text primary key,
      used_at timestamptz not null
    );
    create index on write_keys (used_at);
  `.execute(db);
}
