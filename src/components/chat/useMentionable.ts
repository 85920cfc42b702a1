import { useQuery } from '@tanstack/react-query';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { compareNames, hasWordStarting } from '../../utils/fold';
import { useChatPlace } from './chatContext';

const MOST_SHOWN = 20;

export interface Mentionable {
  userId: string;
  name: string;
  joinedAt?: string;
}

/** The people here whose names fit what was typed after an "@". */
export function useMentionable(typed: string | null): Mentionable[] {
  const { conversationId, crewId } = useChatPlace();
  const { cache, queries, userId: ownId } = useAccount();
  const identify = useIdentify();
  const members = useQuery({ ...queries.members(crewId ?? ''), enabled: crewId !== null }).data;
  if (typed === null) return [];

  const peers = cache.peek(queries.conversations)?.find(({ id }) => id === conversationId)?.memberIds ?? [];
  return (members ?? peers.map((userId) => ({ userId })))
    .map((person) => ({ ...person, name: identify(person.userId).name }))
    .filter(({ userId, name }) => userId !== ownId && hasWordStarting(name, typed))
    .sort((a, b) => compareNames(a.name, b.name))
    .slice(0, MOST_SHOWN);
}
