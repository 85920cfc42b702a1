import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { releasePhotos } from '../photos/releasePhotos';
import { BLANK } from './toMessage';

/**
 * Gives a new rev to every message that the user wrote or reacted to, before their account goes, so that phones
 * which cached one fetch it again. The counter skips a number: many messages share the rev, and the gap keeps an
 * event for one of them from moving a cursor past the others.
 */
export async function forgetSender(ctx: Context, userId: string, erase: boolean) {
  const { db } = ctx;
  await sql`
    with touched as (
      select id, conversation_id from messages where sender_id = ${userId}
      union
      select id, conversation_id from messages where id in (select message_id from reactions where user_id = ${userId})
    ), locked as (
      select id from conversations where id in (select conversation_id from touched) order by id for no key update
    ), bumped as (
      update conversations set rev = rev + 2 where id in (select id from locked) returning id, rev
    )
    update messages set rev = bumped.rev
    from touched join bumped on bumped.id = touched.conversation_id
    where messages.id = touched.id
  `.execute(db);
  if (!erase) return;

  const theirs = db
    .selectFrom('messages')
    .where('senderId', '=', userId)
    .where('kind', '<>', 'runCard')
    .where('deletedAt', 'is', null);
  await releasePhotos(ctx, await theirs.select('mediaUrl').where('kind', '=', 'photo').execute());
  await db.deleteFrom('reactions').where('messageId', 'in', theirs.select('id')).execute();
  await db
    .updateTable('messages')
    .set({ ...BLANK, deletedAt: ctx.clock.now() })
    .where('id', 'in', theirs.select('id'))
    .execute();
}
