import type { ServerEvent } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { memberIdsOf } from './access/crews';

export const BULLETIN_CHANNEL = 'chatpace';

export type MessageEventType = 'message.new' | 'message.updated' | 'reaction';

/** What one server process tells all of them, itself included. */
export type Bulletin =
  | { to: string[]; event: ServerEvent }
  | { messageIds: string[]; type: MessageEventType; deliveredBy?: string | null }
  | { endedSessions: string[] };

/** A NOTIFY payload ends at 8,000 bytes, and an id takes 39. */
export const IDS_PER_BULLETIN = 150;

async function publish({ db }: Context, ids: string[], toBulletin: (ids: string[]) => Bulletin) {
  const payloads: string[] = [];
  for (let at = 0; at < ids.length; at += IDS_PER_BULLETIN) {
    payloads.push(JSON.stringify(toBulletin(ids.slice(at, at + IDS_PER_BULLETIN))));
  }
  if (payloads.length === 0) return;
  await sql`select pg_notify(${BULLETIN_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

/** Sends a small event to these users' sockets, on every process, when the transaction commits. */
export const announce = (ctx: Context, userIds: Iterable<string>, event: ServerEvent) =>
  publish(ctx, [...new Set(userIds)], (to) => ({ to, event }));

export async function announceToCrew(ctx: Context, crewId: string, event: ServerEvent) {
  await announce(ctx, await memberIdsOf(ctx, crewId), event);
}

/** A message can outgrow a NOTIFY, so each process is sent its id and reads it, with who may see it. */
export const announceMessage = (ctx: Context, messageId: string, type: MessageEventType) =>
  publish(ctx, [messageId], (messageIds) => ({ messageIds, type }));

/** Closes these sign-ins' sockets, on every process, when the transaction commits. */
export const closeSocketsOf = (ctx: Context, sessionIds: string[]) =>
  publish(ctx, sessionIds, (endedSessions) => ({ endedSessions }));
