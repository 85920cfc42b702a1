import { type CatchUp, LIMITS, type MessagePage } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { messagesSeenBy, requireReader } from '../access/conversations';
import { reactionsColumn, toMessage } from './toMessage';

/** The counter is read before the messages, so they hold every change up to it. */
async function openHistory(ctx: Context, userId: string, conversationId: string) {
  const [{ rev, crewId, visibleFrom }, marker] = await Promise.all([
    requireReader(ctx, userId, conversationId),
    ctx.db
      .selectFrom('readMarkers')
      .select('seq')
      .where((eb) => eb.and({ conversationId, userId }))
      .executeTakeFirst(),
  ]);
  const all = ctx.db
    .selectFrom('messages')
    .selectAll()
    .select(reactionsColumn)
    .where('conversationId', '=', conversationId);
  return {
    about: { rev, crewId, visibleFrom: visibleFrom?.toISOString() ?? null, readSeq: marker?.seq ?? 0 },
    messages: visibleFrom ? all.where('createdAt', '>=', visibleFrom) : all,
  };
}

export async function readPage(
  ctx: Context,
  userId: string,
  conversationId: string,
  { before, photosOnly = false }: { before?: number; photosOnly?: boolean },
): Promise<MessagePage> {
  const { about, messages } = await openHistory(ctx, userId, conversationId);
  const rows = await messages
    .where('seq', '<', before ?? about.rev + 1)
    .$if(photosOnly, (query) => query.where('kind', '=', 'photo').where('deletedAt', 'is', null))
    .orderBy('seq', 'desc')
    .limit(LIMITS.messagePage + 1)
    .execute();
  return {
    ...about,
    messages: rows.slice(0, LIMITS.messagePage).reverse().map(toMessage),
    hasOlder: rows.length > LIMITS.messagePage,
  };
}

export async function readChanges(
  ctx: Context,
  userId: string,
  conversationId: string,
  after: number,
): Promise<CatchUp> {
  const { about, messages } = await openHistory(ctx, userId, conversationId);
  const rows = await messages
    .where('rev', '>', after)
    .orderBy('rev')
    .limit(LIMITS.catchUp + 1)
    .execute();
  // A cursor above the counter comes from before the database was restored from a backup.
  const tooFar = rows.length > LIMITS.catchUp || after > about.rev;
  return { ...about, tooFar, messages: tooFar ? [] : rows.sort((a, b) => a.seq - b.seq).map(toMessage) };
}

export async function readMessage({ db }: Context, userId: string, messageId: string) {
  const query = messagesSeenBy(db, userId).selectAll().select(reactionsColumn).where('id', '=', messageId);
  return toMessage(await query.executeTakeFirstOrThrow(notFound));
}
