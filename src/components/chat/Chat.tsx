import { useMemo, useState } from 'react';
import { Stack } from '../common';
import { ChatContext, type ChatPlace, type Composing } from './chatContext';
import { Composer } from './Composer';
import { KeyboardRoom } from './KeyboardRoom';
import { Messages } from './Messages';
import { ReadOnlyNote } from './ReadOnlyNote';
import { TypingLine } from './TypingLine';

/** The one chat, for a crew, a run's thread and direct messages. */
export function Chat({
  emptyText,
  conversationId,
  crewId,
  writable,
  moderates,
  leadsRun,
}: ChatPlace & { emptyText: string }) {
  const [composing, compose] = useState<Composing | null>(null);
  const place = useMemo(
    () => ({ conversationId, crewId, writable, moderates, leadsRun, compose }),
    [conversationId, crewId, writable, moderates, leadsRun],
  );

  return (
    <ChatContext value={place}>
      <Stack fill>
        <Messages emptyText={emptyText} />
        <TypingLine />
        {writable ? <Composer composing={composing} onDone={() => compose(null)} /> : <ReadOnlyNote />}
        <KeyboardRoom />
      </Stack>
    </ChatContext>
  );
}
