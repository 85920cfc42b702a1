import { randomUUID } from 'node:crypto';
import type { Message } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { BULLETIN_CHANNEL } from '../announce';
import { pushMessagesJob } from '../notifications/pushMessages';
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
  const { rows } = await sql<{ readers: string[]; places: number[]; seqs: number[] }>`
    with fresh as (
      select distinct on (d.id) d.*
      from rows from (json_to_recordset(${JSON.stringify(batch)}) as (
        id uuid, "conversationId" uuid, "senderId" uuid, kind text, body text, "refId" uuid, "replyToId" uuid,
        "mediaUrl" text, "mediaWidth" integer, "mediaHeight" integer, mentions uuid[]
      )) with ordinality as d
      where (select writable from conversation_members where conversation_id = d."conversationId" and user_id = d."senderId")
        and (select true from messages where id = d.id) is null
      order by d.id, d.ordinality
    ), locked as (
      select id from conversations where id = any(array(select "conversationId" from fresh))
      order by id for no key update
    ), bumped as (
      update conversations c set rev = c.rev + added.count
      from (select id, (select count(*) from fresh where "conversationId" = locked.id) from locked) added
      where c.id = added.id
      returning c.id, c.rev - added.count as base
    ), numbered as (
      select fresh.*, (base + row_number() over (partition by bumped.id order by ordinality))::integer as seq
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
      returning id
    ), told as (
      select
        pg_notify(${BULLETIN_CHANNEL}, json_build_object(
          'messageIds', json_agg(id), 'type', 'message.new', 'deliveredBy', ${deliveredBy}::text
        )::text),
        case when ${ctx.push !== null} then graphile_worker.add_job(
          ${pushMessagesJob.name}, json_build_object('messageIds', json_agg(id)),
          max_attempts => ${pushMessagesJob.maxAttempts}
        ) end
      from written having count(*) > 0
    )
    select
      (select json_agg(user_id) from conversation_members where conversation_id = "conversationId") as readers,
      json_agg(ordinality - 1) as places,
      json_agg(seq) as seqs
    from numbered join written using (id), told
    group by "conversationId"
  `.execute(ctx.db);

  const outcomes = new Array<Written | undefined>(batch.length);
  for (const { readers, places, seqs } of rows) {
    places.forEach((place, at) => {
      const seq = seqs[at] as number;
      const content = batch[place] as Unwritten;
      outcomes[place] = {
        readers,
        message: { ...content, seq, rev: seq, reactions: [], createdAt, editedAt: null, deletedAt: null },
      };
    });
  }
  return outcomes;
}

export async function postCard(ctx: Context, card: Pick<Unwritten, 'conversationId' | 'senderId' | 'kind' | 'refId'>) {
  await writeMessages(ctx, [{ ...BLANK, ...card, id: randomUUID() }]);
}
