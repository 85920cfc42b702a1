import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table races (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      name text not null check (name <> ''),
      kind text not null check (kind in ('trail', 'road', 'local5k')),
      date date not null,
      location text not null,
      distance_km numeric check (distance_km > 0),
      source_url text,
      details text not null,
      stamp_announced boolean not null default false
    );
    create index on races (owner_id);
    create index on races (date) where not stamp_announced;

    create table race_participants (
      race_id uuid not null references races on delete cascade,
      user_id uuid not null references users on delete cascade,
      status text not null
        check (status in ('interested', 'registered', 'running', 'crewing', 'pacing', 'finished', 'dnf')),
      finish_seconds integer check (finish_seconds > 0),
      primary key (race_id, user_id),
      check (finish_seconds is null or status = 'finished')
    );
    create index on race_participants (user_id);

    create table race_shares (
      race_id uuid not null references races on delete cascade,
      crew_id uuid not null references crews on delete cascade,
      primary key (race_id, crew_id)
    );
    create index on race_shares (crew_id);
  `.execute(db);
}
