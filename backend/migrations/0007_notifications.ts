import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table mutes (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users on delete cascade,
      level text not null check (level in ('messages', 'everything')),
      until timestamptz,
      primary key (conversation_id, user_id)
    );
    create index on mutes (user_id);

    -- Each row waits here for a moment, until it is gathered with others into one job.
    create table unpushed_messages (
      id uuid not null,
      conversation_id uuid not null,
      seq integer not null
    );

    create table reminders (
      run_id uuid not null,
      user_id uuid not null,
      send_at timestamptz not null,
      sent_at timestamptz,
      primary key (run_id, user_id),
      foreign key (run_id, user_id) references rsvps on delete cascade
    );
    create index on reminders (send_at) where sent_at is null;
  `.execute(db);
}
