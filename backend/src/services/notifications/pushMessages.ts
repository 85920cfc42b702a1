import { GOING, HOUR_MS, type MessageKind } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { type Job, queueJobs } from '../../core/jobs';
import { anyOf } from '../../db/expressions';
import { namesIn } from '../people/names';
import { listenersIn, wants } from './listeners';
import { type Push, sendPushes } from './sendPush';

const STALE_MS = HOUR_MS;
const PREVIEW_LENGTH = 180;
const MESSAGES_PER_JOB = 500;

/** A race's text is never in a push: who may see it can change before the push is read. */
const SUMMARIES: Partial<Record<MessageKind, string>> = {
  photo: 'Sent a photo',
  gif: 'Sent a GIF',
  raceCard: 'Shared a race',
};

const loadMessages = ({ db, clock }: Context, ids: string[]) =>
  db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .leftJoin('crews', 'crews.id', 'conversations.crewId')
    .leftJoin('runs', (join) => join.on('runs.id', '=', sql`coalesce(conversations.run_id, messages.ref_id)`))
    .select(['messages.id', 'conversationId', 'senderId', 'kind', 'body', 'mentions', 'messages.createdAt'])
    .select([
      'type',
      'conversations.crewId',
      'runId',
      'crews.name as crewName',
      'runs.title as runTitle',
      'runs.activity',
    ])
    .where('messages.id', '=', anyOf(ids))
    .where('deletedAt', 'is', null)
    .where('senderId', 'is not', null)
    .where('messages.createdAt', '>', new Date(clock.now().getTime() - STALE_MS))
    .orderBy('seq')
    .$narrowType<{ senderId: string }>()
    .execute();

const loadListeners = (ctx: Context, conversationIds: string[]) =>
  listenersIn(ctx, conversationIds)
    .select([
      'visibleFrom',
      sql<string[] | null>`(select json_agg(blocked_id) from blocks where blocks.user_id = users.id)`.as('blocked'),
      sql<boolean>`conversations.run_id is null
        or exists (select from rsvps where run_id = conversations.run_id and user_id = users.id and status = any(${GOING}))
        or exists (select from messages where conversation_id = conversations.id and sender_id = users.id offset 0)`.as(
        'follows',
      ),
    ])
    .execute();

type Sent = Awaited<ReturnType<typeof loadMessages>>[number];
type Listener = Awaited<ReturnType<typeof loadListeners>>[number];

function isFor(listener: Listener, message: Sent) {
  if (listener.userId === message.senderId || listener.blocked?.includes(message.senderId)) return false;
  if (listener.visibleFrom && listener.visibleFrom > message.createdAt) return false;
  if (message.mentions.includes(listener.userId) && wants(listener, 'notifyMentions')) return true;
  return listener.follows && wants(listener, message.type === 'dm' ? 'notifyDms' : 'notifyMessages');
}

const preview = (text: string) => (text.length > PREVIEW_LENGTH ? [...text].slice(0, PREVIEW_LENGTH).join('') : text);

function toPush(message: Sent, names: Awaited<ReturnType<typeof namesIn>>): Push {
  const { conversationId, crewId, runId, crewName, runTitle } = message;
  const sender = names.of(message.senderId);
  const text =
    message.kind === 'runCard'
      ? `Posted a ${message.activity}: ${runTitle}`
      : (SUMMARIES[message.kind] ?? preview(names.spell(message)));
  const data = { conversationId, messageId: message.id, ...(crewId && { crewId }), ...(runId && { runId }) };
  if (!crewName) return { title: sender, body: text, data };
  return { title: runId ? `${runTitle} · ${crewName}` : crewName, body: `${sender}: ${text}`, data };
}

/** With `retryFor`, it tries again for the one user whose push failed, so that nobody else gets theirs twice. */
export const pushMessagesJob: Job<{ messageIds: string[]; retryFor?: string }> = {
  name: 'pushMessages',
  maxAttempts: 5,
  async run(ctx, { messageIds, retryFor }) {
    const messages = await loadMessages(ctx, messageIds);
    const names = await namesIn(ctx, messages);
    const audiences = new Map<string, Listener[]>(messages.map((message) => [message.conversationId, []]));
    for (const listener of await loadListeners(ctx, [...audiences.keys()])) {
      if (!retryFor || listener.userId === retryFor) audiences.get(listener.conversationId)?.push(listener);
    }

    const deliveries = messages.flatMap((message) => {
      const push = toPush(message, names);
      const listeners = audiences.get(message.conversationId)?.filter((listener) => isFor(listener, message)) ?? [];
      return listeners.map(({ userId }) => ({ userId, push, messageId: message.id }));
    });
    const { failed, fault } = await sendPushes(ctx, deliveries);
    if (retryFor && failed.length > 0) throw fault;
    const retries = failed.map(({ messageId, userId }) => ({ messageIds: [messageId], retryFor: userId }));
    await queueJobs(ctx, pushMessagesJob, retries);
  },
};

/**
 * Turns the messages that wait for their pushes into jobs, a conversation's together, so that its listeners are read
 * once. Taking and queueing are one statement, so each message lands in one job, however many processes try.
 */
export async function gatherUnpushed({ db }: Context) {
  await sql`
    with taken as (delete from unpushed_messages returning *)
    select (graphile_worker.add_job(
      ${pushMessagesJob.name}, json_build_object('messageIds', json_agg(id)),
      max_attempts => ${pushMessagesJob.maxAttempts}
    )).id
    from (select id, row_number() over (order by conversation_id, seq) / ${MESSAGES_PER_JOB} as job from taken) sorted
    group by job order by job
  `.execute(db);
}
