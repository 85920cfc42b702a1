import { TYPING_LASTS_MS } from '@chatpace/contract';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { type Draft, NO_DRAFT, toDraft } from '../../utils/draft';
import type { Composing } from './chatContext';

/** The conversation's draft, which the phone keeps. An edit has a draft of its own, and leaves that one as it is. */
export function useDraft(conversationId: string, composing: Composing | null) {
  const { memory, socket } = useAccount();
  const kept = useStore(memory, ({ drafts }) => drafts[conversationId] ?? NO_DRAFT);
  const identify = useIdentify();
  const [edit, setEdit] = useState<{ of: Composing; draft: Draft }>();
  const toldAt = useRef(0);

  if (composing?.mode === 'edit') {
    const edited = edit?.of === composing ? edit.draft : toDraft(composing.message.body, (id) => identify(id).name);
    return [edited, (draft: Draft) => setEdit({ of: composing, draft })] as const;
  }

  function setDraft(draft: Draft) {
    memory.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: draft.text ? draft : undefined } }));
    if (!draft.text) toldAt.current = 0;
    else if (Date.now() - toldAt.current > TYPING_LASTS_MS / 2) {
      toldAt.current = Date.now();
      socket.tell({ type: 'typing', conversationId });
    }
  }
  return [kept, setDraft] as const;
}
