import { TYPING_LASTS_MS } from '@chatpace/contract';
import { createStore } from 'zustand/vanilla';

export interface LiveState {
  connection: 'connecting' | 'online' | 'offline';
  /** A request has timed out, and none has succeeded since. */
  slow: boolean;
  online: string[];
  /** Who is typing, by conversation. */
  typing: Record<string, string[] | undefined>;
  /** From 0 to 1, by photo. */
  uploads: Record<string, number | undefined>;
}

export type Liveness = ReturnType<typeof createLiveness>;

const toggled = (ids: string[], id: string, on: boolean) => [...ids.filter((each) => each !== id), ...(on ? [id] : [])];

/** What is true only just now, and is never stored. */
export function createLiveness() {
  const store = createStore<LiveState>(() => ({
    connection: 'connecting',
    slow: false,
    online: [],
    typing: {},
    uploads: {},
  }));
  const expiries = new Map<string, ReturnType<typeof setTimeout>>();

  function setTyping(conversationId: string, userId: string, on: boolean) {
    const key = conversationId + userId;
    clearTimeout(expiries.get(key));
    const was = expiries.delete(key);
    if (on)
      expiries.set(
        key,
        setTimeout(() => setTyping(conversationId, userId, false), TYPING_LASTS_MS),
      );
    if (on !== was)
      store.setState(({ typing }) => ({
        typing: { ...typing, [conversationId]: toggled(typing[conversationId] ?? [], userId, on) },
      }));
  }

  return {
    store,
    setTyping,
    setOnline: (userId: string, on: boolean) =>
      store.setState(({ online }) => ({ online: toggled(online, userId, on) })),
    setUpload: (photoId: string, progress: number | undefined) =>
      store.setState(({ uploads }) => ({ uploads: { ...uploads, [photoId]: progress } })),
  };
}
