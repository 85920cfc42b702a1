import { CLOSE_SIGNED_OUT, type ServerEvent } from '@chatpace/contract';
import type { Context } from '../core/context';
import { anyOf } from '../db/expressions';
import { messageReaders } from '../services/access/conversations';
import { memberIdsOf } from '../services/access/crews';
import { idsOfThoseWhoKnow } from '../services/access/people';
import type { Audience, Bulletin, MessageEventType } from '../services/announce';
import { reactionsColumn, toMessage } from '../services/chat/toMessage';
import type { Hub } from './hub';

/** Turns bulletins into events on this process's sockets, in the order that they were committed. */
export function createRelay(ctx: Context, hub: Hub) {
  let turn = Promise.resolve();

  async function deliverMessages(ids: string[], type: MessageEventType) {
    const rows = await ctx.db
      .selectFrom('messages')
      .selectAll()
      .select([reactionsColumn, messageReaders.as('readers')])
      .where('id', '=', anyOf(ids))
      .orderBy('seq')
      .execute();
    for (const { readers, ...row } of rows) hub.deliver(readers, { type, message: toMessage(row) });
  }

  async function deliverEvent({ to = [], membersOf, knowing }: Audience, event: ServerEvent) {
    // Messages being written go to the members of before this change. A newcomer finds them by fetching after it.
    if (event.type === 'crew.changed' || event.type === 'crew.gone') await hub.writing;
    const members = membersOf ? await memberIdsOf(ctx, membersOf) : [];
    const acquaintances = knowing ? await idsOfThoseWhoKnow(ctx, knowing) : [];
    hub.deliver([...new Set([...to, ...members, ...acquaintances])], event);
  }

  async function pass(bulletin: Bulletin) {
    if ('event' in bulletin) await deliverEvent(bulletin, bulletin.event);
    else if ('endedSessions' in bulletin)
      hub.close(CLOSE_SIGNED_OUT, 'Signed out', (link) => bulletin.endedSessions.includes(link.sessionId));
    else if (bulletin.deliveredBy !== hub.processId) await deliverMessages(bulletin.messageIds, bulletin.type);
  }

  return {
    take: (bulletin: Bulletin) => {
      turn = turn
        .then(() => pass(bulletin))
        .catch((error: unknown) => {
          ctx.log.warn({ err: error }, 'an event could not be relayed');
          hub.resync();
        });
    },
    settled: () => turn,
  };
}
