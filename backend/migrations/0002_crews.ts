import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table crews (
      id uuid primary key,
      name text not null check (char_length(name) between 1 and 60),
      description text,
      visibility text not null check (visibility in ('public', 'private')),
      slug text unique check (slug ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
      public_since timestamptz,
      time_zone text not null,
      owner_id uuid not null,
      invite_code text not null unique,
      created_at timestamptz not null,
      check ((visibility = 'public') = (public_since is not null)),
      check (visibility = 'private' or slug is not null)
    );

    create table memberships (
      crew_id uuid not null references crews on delete cascade,
      user_id uuid not null references users on delete cascade,
      -- Set for someone who joined from the public page: what is older stays hidden from them.
      visible_from timestamptz,
      joined_at timestamptz not null,
      primary key (crew_id, user_id)
    );
    create index on memberships (user_id);

    alter table crews add foreign key (id, owner_id) references memberships deferrable initially deferred;

    -- Their messages stay, so the crew is still told their names.
    create table former_members (
      crew_id uuid not null references crews on delete cascade,
      user_id uuid not null references users on delete cascade,
      barred boolean not null,
      left_at timestamptz not null,
      primary key (crew_id, user_id)
    );
    create index on former_members (user_id);
  `.execute(db);
}
