import { useAccount, useCrew } from '../../hooks/contexts';
import { Chat } from './Chat';

interface Props {
  conversationId: string;
  emptyText: string;
  leadsRun?: boolean;
}

/** The crew's own chat, or one of its threads. */
export function CrewChat({ leadsRun = false, ...chat }: Props) {
  const { id, ownerId } = useCrew();
  return (
    <Chat
      key={chat.conversationId}
      {...chat}
      crewId={id}
      writable
      moderates={useAccount().userId === ownerId}
      leadsRun={leadsRun}
    />
  );
}
