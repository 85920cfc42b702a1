import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    -- Whose name and avatar each user may see. A pair can stand more than once.
    create view acquaintances as
      select id as user_id, id as other_id from users
      union all
      select mine.user_id, theirs.user_id from memberships mine join memberships theirs using (crew_id)
      union all
      select mine.user_id, former.user_id from memberships mine join former_members former using (crew_id)
      where mine.visible_from is null or former.left_at >= mine.visible_from
      union all
      select user_id, peer_id from dm_sides where peer_id is not null
      union all
      select user_id, blocked_id from blocks;

    -- A server process renews its rows while it lives, so those of one that died expire.
    create unlogged table presence (
      user_id uuid not null references users on delete cascade,
      process_id uuid not null,
      expires_at timestamptz not null,
      primary key (user_id, process_id)
    );

    create table reports (
      id uuid primary key,
      reporter_id uuid references users on delete set null,
      reported_id uuid not null references users on delete cascade,
      message_id uuid,
      message_text text,
      reason text not null,
      created_at timestamptz not null
    );
  `.execute(db);
}
