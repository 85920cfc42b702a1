import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_id text not null unique default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      display_name text check (char_length(display_name) between 1 and 40),
      avatar_id uuid unique,
      time_zone text not null,
      time_zone_pinned boolean not null default false,
      units text not null check (units in ('km', 'mi')),
      notify_messages boolean not null default true,
      notify_mentions boolean not null default true,
      notify_dms boolean not null default true,
      notify_reminders boolean not null default true,
      notify_run_changes boolean not null default true,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      push_token text,
      push_platform text check (push_platform in ('ios', 'android')),
      created_at timestamptz not null,
      check ((push_token is null) = (push_platform is null))
    );
    create index on sessions (user_id);
    create index on sessions using hash (push_token);

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      tries integer not null default 0,
      expires_at timestamptz not null
    );

    create table throttles (
      key_hash text primary key,
      used integer not null,
      resets_at timestamptz not null
    );

    create table blocks (
      user_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      primary key (user_id, blocked_id),
      check (user_id <> blocked_id)
    );
    create index on blocks (blocked_id);
  `.execute(db);
}
