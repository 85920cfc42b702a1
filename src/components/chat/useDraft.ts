import { TYPING_LASTS_MS } from '@chatpace/contract';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/contexts';
import { type Draft, NO_DRAFT } from '../../utils/draft';

/** The conversation's draft, which the phone keeps. An edit has a draft of its own, and leaves that one as it is. */
export function useDraft(conversationId: string, editing?: () => Draft) {
  const { memory, socket } = useAccount();
  const kept = useStore(memory, ({ drafts }) => drafts[conversationId] ?? NO_DRAFT);
  const [edit, setEdit] = useState(editing);
  const toldAt = useRef(0);

  function setDraft(draft: Draft) {
    if (edit) return setEdit(draft);
    memory.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: draft.text ? draft : undefined } }));
    if (!draft.text) toldAt.current = 0;
    else if (Date.now() - toldAt.current > TYPING_LASTS_MS / 2) {
      toldAt.current = Date.now();
      socket.tell({ type: 'typing', conversationId });
    }
  }
  return [edit ?? kept, setDraft] as const;
}
