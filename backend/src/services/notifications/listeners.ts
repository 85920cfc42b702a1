import { type MuteLevel, NOTIFY_TOGGLES } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { anyOf } from '../../db/expressions';

/** Why someone would be notified, named after the toggle that they can turn it off with. */
export type Occasion = (typeof NOTIFY_TOGGLES)[number];

/** Those who are in these conversations now, with their toggles and their strictest mute. A crew's mute covers its threads. */
export const listenersIn = ({ db, clock }: Context, conversationIds: string[]) =>
  db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .innerJoin('users', 'users.id', 'conversationMembers.userId')
    .select(['conversationId', 'conversationMembers.userId', ...NOTIFY_TOGGLES])
    .select(
      sql<MuteLevel | null>`(
        select level from mutes
        where mutes.user_id = users.id and mutes.conversation_id in (conversations.id, conversations.crew_id)
          and (until is null or until > ${clock.now()})
        order by level = 'everything' desc limit 1
      )`.as('mute'),
    )
    .where('conversationId', '=', anyOf(conversationIds));

export function wants(listener: Record<Occasion, boolean> & { mute: MuteLevel | null }, occasion: Occasion) {
  if (!listener[occasion] || listener.mute === 'everything') return false;
  return !listener.mute || (occasion !== 'notifyMessages' && occasion !== 'notifyDms');
}
