import type { ShownMessage } from '../../stores/writes/chat';
import { Stack } from '../common';
import { ChatRunCard } from '../runs/ChatRunCard';
import { Bubble } from './Bubble';
import { ChatRaceCard } from './ChatRaceCard';
import { Picture } from './Picture';

export function MessageContent({ message, own }: { message: ShownMessage; own: boolean }) {
  switch (message.kind) {
    case 'text':
      return <Bubble message={message} own={own} />;
    case 'photo':
      return (
        <Stack gap="hair">
          <Picture message={message} />
          {!!message.body && <Bubble message={{ ...message, replyToId: null }} own={own} />}
        </Stack>
      );
    case 'gif':
      return <Picture message={message} />;
    case 'runCard':
      return <ChatRunCard runId={message.refId ?? ''} />;
    case 'raceCard':
      return <ChatRaceCard raceId={message.refId} />;
  }
}
