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
  const messages = ctx.db
    .selectFrom('messages')
    .selectAll()
    .select(reactionsColumn)
    .where('conversationId', '=', conversationId);
  return {
    about: { rev, crewId, visibleFrom: visibleFrom?.toISOString() ?? null, readSeq: marker?.seq ?? 0 },
    messages,
    // Hidden messages are the oldest, so they are dropped after the limit: a query that left them out would walk them all.
    isSeen: (row?: { createdAt: Date }) => row !== undefined && (!visibleFrom || row.createdAt >= visibleFrom),
  };
}

export async function readPage(
  ctx: Context,
  userId: string,
  conversationId: string,
  { before, photosOnly = false }: { before?: number; photosOnly?: boolean },
): Promise<MessagePage> {
  const { about, messages, isSeen } = await openHistory(ctx, userId, conversationId);
  const rows = await messages
    .where('seq', '<', before ?? about.rev + 1)
    .$if(photosOnly, (query) => query.where('kind', '=', 'photo').where('deletedAt', 'is', null))
    .orderBy('seq', 'desc')
    .limit(LIMITS.messagePage + 1)
    .execute();
  return {
    ...about,
    messages: rows.slice(0, LIMITS.messagePage).filter(isSeen).reverse().map(toMessage),
    hasOlder: isSeen(rows[LIMITS.messagePage]),
  };
}

export async function readChanges(
  ctx: Context,
  userId: string,
  conversationId: string,
  after: number,
): Promise<CatchUp> {
  const { about, messages, isSeen } = await openHistory(ctx, userId, conversationId);
  const rows = await messages
    .where('rev', '>', after)
    .orderBy('rev')
    .limit(LIMITS.catchUp + 1)
    .execute();
  // A cursor above the counter comes from before the database was restored from a backup.
  const tooFar = rows.length > LIMITS.catchUp || after > about.rev;
  const changed = tooFar ? [] : rows.filter(isSeen);
  return { ...about, tooFar, messages: changed.sort((a, b) => a.seq - b.seq).map(toMessage) };
}

export async function readMessage({ db }: Context, userId: string, messageId: string) {
  const query = messagesSeenBy(db, userId).selectAll().select(reactionsColumn).where('id', '=', messageId);
  return toMessage(await query.executeTakeFirstOrThrow(notFound));
}
