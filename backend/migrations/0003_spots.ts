import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table spots (
      id uuid primary key,
      crew_id uuid not null references crews on delete cascade,
      name text not null check (name <> ''),
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      note text,
      created_by uuid not null references users,
      removed_at timestamptz,
      unique (crew_id, id)
    );
    create index on spots (created_by);
  `.execute(db);
}
