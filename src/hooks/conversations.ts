import { api, type Conversation } from '@chatpace/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Account } from '../stores/account';
import { withRead } from '../stores/chatEvents';
import { withBlockWrite, withMuteWrite } from '../stores/writes/profile';
import { changing, including } from '../utils/lists';
import { useAccount } from './contexts';
import { useNow } from './useNow';
import { useWrites } from './useWrites';

export function useConversations() {
  const query = useQuery(useAccount().queries.conversations);
  const reads = useWrites('chat', (write) => write.kind === 'chat.read');
  const conversations = useMemo(
    () =>
      reads.reduce(
        (all, read) => ('seq' in read ? changing(all, read.conversationId, (one) => withRead(one, read.seq)) : all),
        query.data ?? [],
      ),
    [query.data, reads],
  );
  return { conversations, query };
}

/** Null once the other account is deleted. */
export const peerIn = (dm: Conversation, userId: string) => dm.memberIds.find((id) => id !== userId) ?? null;

/** The id of the user's direct messages with someone. Only starting them needs a connection. */
export async function dmWith({ cache, queries, call }: Account, userId: string) {
  const known = cache.peek(queries.conversations)?.find(({ memberIds }) => memberIds.includes(userId));
  if (known) return known.id;
  const dm = await call(api.openDm, { body: { userId } });
  cache.settle(queries.conversations, (all) => including(all, dm));
  return dm.id;
}

/** Finds a conversation's mute, if it still holds. */
export function useMuteOf() {
  const { data = [] } = useQuery(useAccount().queries.mutes);
  const mutes = useWrites('profile')
    .filter((write) => !write.refusal)
    .reduce(withMuteWrite, data);
  const now = useNow();
  return (id: string) =>
    mutes.find((mute) => mute.conversationId === id && (!mute.until || Date.parse(mute.until) > now));
}

export function useBlocked() {
  const query = useQuery(useAccount().queries.blocks);
  const writes = useWrites('profile');
  const blocked = useMemo(
    () => writes.filter((write) => !write.refusal).reduce(withBlockWrite, query.data ?? []),
    [writes, query.data],
  );
  return { blocked, query };
}
