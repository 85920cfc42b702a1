import type { ServerEvent } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../core/context';

export const BULLETIN_CHANNEL = 'chatpace';

export type MessageEventType = 'message.new' | 'message.updated' | 'reaction';

/** Groups are looked up after the commit, so that they hold whoever joined while the write was under way. */
export interface Audience {
  to?: string[];
  membersOf?: string[];
  knowing?: string;
}

/** What one server process tells all of them, itself included. */
export type Bulletin =
  | (Audience & { event: ServerEvent })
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

export const announceToCrew = (ctx: Context, crewId: string, event: ServerEvent) =>
  publish(ctx, [crewId], (membersOf) => ({ membersOf, event }));

export const announceToUserAndCrews = (ctx: Context, userId: string, crewIds: string[], event: ServerEvent) =>
  crewIds.length === 0
    ? announce(ctx, [userId], event)
    : publish(ctx, crewIds, (membersOf) => ({ to: [userId], membersOf, event }));

export const announceToThoseWhoKnow = (ctx: Context, userId: string, event: ServerEvent) =>
  publish(ctx, [userId], ([knowing]) => ({ knowing, event }));

/** A message can outgrow a NOTIFY, so each process is sent its id and reads it, with who may see it. */
export const announceMessage = (ctx: Context, messageId: string, type: MessageEventType) =>
  publish(ctx, [messageId], (messageIds) => ({ messageIds, type }));

/** Closes these sign-ins' sockets, on every process, when the transaction commits. */
export const closeSocketsOf = (ctx: Context, sessionIds: string[]) =>
  publish(ctx, sessionIds, (endedSessions) => ({ endedSessions }));
