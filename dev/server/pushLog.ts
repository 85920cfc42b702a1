import { sql } from 'kysely';
import type { PushSender } from '../../backend/src/core/push';
import type { Database } from '../../backend/src/db/connect';

/** The local sender. It writes to a table, from which the browser shows each user's pushes as banners. */
export async function openPushLog(db: Database): Promise<PushSender> {
  await sql`
    create schema if not exists dev;
    create table if not exists dev.push_log (
      id serial primary key,
      user_id uuid not null references users on delete cascade,
      title text not null,
      body text not null,
      data jsonb not null
    );
  `.execute(db);

  return {
    async send(userId, title, body, data) {
      await sql`insert into dev.push_log (user_id, title, body, data) values (${userId}, ${title}, ${body}, ${data})`.execute(
        db,
      );
    },
  };
}
