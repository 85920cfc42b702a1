import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    -- A crew's chat has the crew's id, and a thread has its run's.
    create table conversations (
      id uuid primary key,
      type text not null check (type in ('crew', 'runThread', 'dm')),
      crew_id uuid references crews on delete cascade,
      run_id uuid unique references runs on delete cascade,
      rev integer not null default 0,
      check ((type = 'dm') = (crew_id is null)),
      check ((type = 'runThread') = (run_id is not null)),
      check (id = coalesce(run_id, crew_id, id))
    ) with (fillfactor = 50);
    create index on conversations (crew_id);

    create table dm_sides (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users on delete cascade,
      peer_id uuid references users on delete set null,
      primary key (conversation_id, user_id),
      unique (user_id, peer_id),
      check (user_id <> peer_id)
    );
    create index on dm_sides (peer_id);

    -- Who is in each conversation, and with what rights. Every read, write, event and push goes through it.
    create view conversation_members as
      select c.id as conversation_id, m.user_id, m.visible_from, true as writable
      from conversations c
      join memberships m on m.crew_id = c.crew_id
      left join runs r on r.id = c.run_id
      where m.visible_from is null or c.run_id is null
        or r.state = 'upcoming' or coalesce(r.cancelled_at, r.starts_at) >= m.visible_from
      union all
      select d.conversation_id, d.user_id, null::timestamptz,
        exists (
          select from memberships mine join memberships theirs using (crew_id)
          where mine.user_id = d.user_id and theirs.user_id = d.peer_id
        ) and not exists (
          select from blocks b
          where (b.user_id, b.blocked_id) in ((d.user_id, d.peer_id), (d.peer_id, d.user_id))
        )
      from dm_sides d;

    create table photos (
      id uuid primary key,
      uploaded_by uuid references users on delete set null,
      width integer not null,
      height integer not null,
      created_at timestamptz not null
    );
    create index on photos (uploaded_by);
    alter table users add foreign key (avatar_id) references photos;

    create table messages (
      id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      seq integer not null,
      rev integer not null check (rev >= seq),
      sender_id uuid references users on delete set null,
      kind text not null check (kind in ('text', 'photo', 'gif', 'runCard', 'raceCard')),
      body text not null default '' check (char_length(body) <= 4000),
      ref_id uuid,
      reply_to_id uuid,
      media_url text,
      media_width integer,
      media_height integer,
      mentions uuid[] not null default '{}',
      created_at timestamptz not null,
      edited_at timestamptz,
      deleted_at timestamptz,
      unique (conversation_id, seq)
    );
    create index on messages (conversation_id, rev);
    create index on messages (sender_id);
    create index on messages (ref_id) where ref_id is not null;
    create index on messages (conversation_id, seq) where kind = 'photo';
    create index on messages (media_url) where kind = 'photo';

    -- What a foreign key would do for the id in media_url, so that a photo is never erased while it is being sent.
    create function hold_photo() returns trigger language plpgsql as $$ begin
      perform from photos where id = right(new.media_url, 36)::uuid for key share;
      if not found then raise foreign_key_violation; end if;
      return null;
    end $$;
    create trigger hold_photo after insert on messages for each row when (new.kind = 'photo') execute function hold_photo();

    create table reactions (
      message_id uuid not null references messages on delete cascade,
      user_id uuid not null references users on delete cascade,
      emoji text not null,
      rev integer not null,
      primary key (message_id, user_id, emoji)
    );
    create index on reactions (user_id);

    create table read_markers (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users on delete cascade,
      seq integer not null,
      primary key (conversation_id, user_id)
    );
    create index on read_markers (user_id);
  `.execute(db);
}
