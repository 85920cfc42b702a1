import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table runs (
      id uuid primary key,
      crew_id uuid not null references crews on delete cascade,
      series_id uuid,
      title text not null check (title <> ''),
      activity text not null check (activity in ('run', 'ride')),
      starts_at timestamptz not null,
      spot_id uuid,
      distance_km numeric check (distance_km > 0),
      pace_note text not null,
      details text not null,
      created_by uuid not null references users,
      state text not null default 'upcoming' check (state in ('upcoming', 'past', 'cancelled')),
      cancel_reason text,
      foreign key (crew_id, spot_id) references spots (crew_id, id) deferrable initially deferred
    );
    create index on runs (crew_id, starts_at, id);
    create index on runs (starts_at) where state = 'upcoming';
    create index on runs (created_by);

    create table rsvps (
      run_id uuid not null references runs on delete cascade,
      user_id uuid not null references users on delete cascade,
      status text not null check (status in ('in', 'considering', 'out')),
      updated_at timestamptz not null,
      primary key (run_id, user_id)
    );
    create index on rsvps (user_id);
  `.execute(db);
}
