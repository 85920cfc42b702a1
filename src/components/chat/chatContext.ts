import { createContext } from 'react';
import { requiredContext } from '../../hooks/contexts';
import type { ShownMessage } from '../../stores/writes/chat';

/** The message that the input bar is answering or editing. */
export interface Composing {
  mode: 'reply' | 'edit';
  message: ShownMessage;
}

export interface ChatPlace {
  conversationId: string;
  /** Null in direct messages. */
  crewId: string | null;
  writable: boolean;
  /** The user may delete anyone's message. */
  moderates: boolean;
  /** This is a thread, and the user may add to its run's details. */
  leadsRun: boolean;
}

export const [ChatContext, useChatPlace] = requiredContext<ChatPlace & { compose: (composing: Composing) => void }>(
  'chat',
);

/** Moves the list to a message that it holds. Null outside the list. */
export const JumpContext = createContext<((messageId: string) => void) | null>(null);
