import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    -- What each new date of a weekly run is made from. Week n starts n - anchor_week weeks after anchor_at.
    create table run_series (
      id uuid primary key,
      crew_id uuid not null references crews on delete cascade,
      created_by uuid not null references users,
      template jsonb not null,
      anchor_at timestamptz not null,
      anchor_week integer not null,
      next_week integer not null,
      ended boolean not null default false
    );
    create index on run_series (crew_id);

    create table runs (
      id uuid primary key,
      crew_id uuid not null references crews on delete cascade,
      series_id uuid references run_series on delete cascade,
      series_week integer not null default 0,
      card_posted boolean not null default false,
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
      cancelled_at timestamptz,
      check ((state = 'cancelled') = (cancelled_at is not null)),
      unique (series_id, series_week),
      foreign key (crew_id, spot_id) references spots (crew_id, id) deferrable initially deferred
    );
    create index on runs (crew_id, starts_at, id);
    create index on runs (starts_at) where state = 'upcoming';
    create index on runs (series_id, starts_at) where state = 'upcoming';
    create index on runs (created_by);

    create table rsvps (
      run_id uuid not null references runs on delete cascade,
      user_id uuid not null references users on delete cascade,
      status text not null check (status in ('in', 'considering', 'out')),
      updated_at timestamptz not null,
      primary key (run_id, user_id)
    );
    create index on rsvps (user_id);

    create table added_details (
      run_id uuid not null references runs on delete cascade,
      message_id uuid not null,
      primary key (run_id, message_id)
    );
  `.execute(db);
}
