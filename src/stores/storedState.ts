import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/device';

/** A small store that outlasts a restart. It resolves once what was stored is in it. */
export async function openStoredState<State extends object>(storage: KeyValueStorage, name: string, initial: State) {
  const store = createStore<State>()(
    persist(() => initial, { name, version: 1, storage: createJSONStorage(() => storage), skipHydration: true }),
  );
  await store.persist.rehydrate();
  return store;
}
