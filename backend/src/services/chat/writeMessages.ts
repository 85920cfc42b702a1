import { randomUUID } from 'node:crypto';
import type { Message } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { preparedAs } from '../../db/statements';
import { BULLETIN_CHANNEL, IDS_PER_BULLETIN } from '../announce';
import { BLANK } from './toMessage';

export type Unwritten = Pick<Message, 'id' | 'conversationId' | 'kind' | keyof typeof BLANK> & { senderId: string };

export interface Written {
  message: Message;
  readers: string[];
}

/**
 * The one way to write a message. A single statement checks each sender, numbers and stores the messages, tells the
 * other processes, and queues their pushes. It leaves out a repeat, and a message whose sender may not write there.
 * The process named by `deliveredBy` hands the result to its own sockets.
 */
export async function writeMessages(ctx: Context, batch: Unwritten[], deliveredBy: string | null = null) {
  const createdAt = ctx.clock.now().toISOString();
  const { rows } = await sql<{
    conversationId: string;
    readers: string[];
    written: [id: string, senderId: string, seq: number][];
  }>`
    ${preparedAs('write_messages')}
    with fresh as (
      select distinct on (d.id) d.*
      from rows from (json_to_recordset(${JSON.stringify(batch)}) as (
        id uuid, "conversationId" uuid, "senderId" uuid, kind text, body text, "refId" uuid, "replyToId" uuid,
        "mediaUrl" text, "mediaWidth" integer, "mediaHeight" integer, mentions uuid[]
      )) with ordinality as d
      where (select writable from conversation_members where conversation_id = d."conversationId" and user_id = d."senderId")
        and not exists (select from messages where id = d.id offset 0)
      order by d.id, d.ordinality
    ), added as (
      select "conversationId" as id, count(*) from fresh group by 1
    ), locked as (
      select id from conversations where id = any(array(select id from added)) order by id for no key update
    ), bumped as (
      update conversations c set rev = c.rev + added.count
      from locked join added using (id) where c.id = locked.id
      returning c.id, c.rev - added.count as base
    ), numbered as (
      select fresh.*, base + row_number() over (partition by bumped.id order by ordinality) as seq
      from fresh join bumped on bumped.id = fresh."conversationId"
    ), written as (
      insert into messages (
        id, conversation_id, seq, rev, sender_id, kind, body, ref_id, reply_to_id,
        media_url, media_width, media_height, mentions, created_at
      )
      select id, "conversationId", seq, seq, "senderId", kind, body, "refId", "replyToId",
        "mediaUrl", "mediaWidth", "mediaHeight", mentions, ${createdAt}
      from numbered
      on conflict (id) do nothing
      returning id, conversation_id, sender_id, seq
    ), queued as (
      insert into unpushed_messages select id, conversation_id, seq from written where ${ctx.push !== null}
    ), told as (
      select pg_notify(${BULLETIN_CHANNEL}, json_build_object(
        'messageIds', json_agg(id), 'type', 'message.new', 'deliveredBy', ${deliveredBy}::text
      )::text)
      from (select id, row_number() over (order by seq) / ${IDS_PER_BULLETIN} as bulletin from written) sorted
      group by bulletin order by bulletin
    )
    select
      conversation_id,
      (select json_agg(user_id) from conversation_members where conversation_id = written.conversation_id) as readers,
      json_agg(json_build_array(id, sender_id, seq)) as written
    from written where (select count(*) from told) > 0
    group by conversation_id
  `.execute(ctx.db);

  const stored = new Map<string, { readers: string[]; seq: number }>();
  for (const { conversationId, readers, written } of rows) {
    for (const [id, senderId, seq] of written) stored.set(id + senderId + conversationId, { readers, seq });
  }
  return batch.map((content): Written | undefined => {
    const key = content.id + content.senderId + content.conversationId;
    const found = stored.get(key);
    if (!found) return undefined;
    // Of two alike in one batch, the first was written.
    stored.delete(key);
    const { readers, seq } = found;
    return {
      readers,
      message: { seq, rev: seq, reactions: [], createdAt, editedAt: null, deletedAt: null, ...content },
    };
  });
}

export async function postCard(ctx: Context, card: Pick<Unwritten, 'conversationId' | 'senderId' | 'kind' | 'refId'>) {
  await writeMessages(ctx, [{ ...BLANK, ...card, id: randomUUID() }]);
}
