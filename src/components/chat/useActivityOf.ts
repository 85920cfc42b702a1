import type { Message } from '@chatpace/contract';
import { useAccount } from '../../hooks/contexts';

/** Whether a card is of a run or a ride, as far as the phone holds it. */
export function useActivityOf() {
  const { cache, queries } = useAccount();
  return ({ conversationId: crewId, refId }: Message) =>
    (cache.peek(queries.board(crewId))?.find(({ id }) => id === refId) ?? cache.peek(queries.run(crewId, refId ?? '')))
      ?.activity ?? 'run';
}
