import type { Credentials } from '@chatpace/contract';
import { t } from 'i18next';
import type { Device } from '../device/device';
import { openCache } from '../services/cache';
import { failedWith } from '../services/failure';
import { createCall } from '../services/http';
import { Outbox } from '../services/outbox';
import { defineQueries } from '../services/queries';
import { openShelf, removeKeys } from '../services/shelf';
import { LiveSocket } from '../services/socket';
import type { AccountParts, Memory } from './accountParts';
import { keepWarm } from './keepWarm';
import { createLiveness } from './liveness';
import { applyEvent } from './serverEvents';
import { openStoredState } from './storedState';
import { Timelines } from './timelines';
import { handlingOf, type Write } from './writes';

export type SyncDevice = Pick<Device, 'serverUrl' | 'newId' | 'storage' | 'photoFiles'>;

interface AccountListeners {
  warn: (text: string) => void;
  /** The server no longer knows the token. */
  onSignedOut: () => void;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

const NO_MEMORY: Memory = { lastCrewId: null, lastSpotIds: {}, drafts: {}, unstampedRaceIds: [], askedForPush: false };

/** All that the app holds for one signed-in user. It opens from storage alone, and connects afterwards. */
export async function openAccount(
  device: SyncDevice,
  { token, user }: Credentials,
  { warn, onSignedOut }: AccountListeners,
) {
  const { serverUrl, storage, newId, photoFiles } = device;
  const prefix = `user:${user.id}:`;
  const outboxKey = `${prefix}outbox`;
  const [shelf, memory] = await Promise.all([
    openShelf(storage, `${prefix}shelf1:`),
    openStoredState(storage, `${prefix}memory`, NO_MEMORY),
  ]);

  const liveness = createLiveness();
  const call = createCall(serverUrl, token, (failure) => {
    const slow = failedWith(failure, 'slow');
    if ((slow || !failure) && slow !== liveness.store.getState().slow) liveness.store.setState({ slow });
    if (failedWith(failure, 'signed_out')) onSignedOut();
  });
  const queries = defineQueries(call);
  const cache = openCache(shelf);
  if (!cache.peek(queries.me)) cache.client.setQueryData(queries.me.queryKey, user);
  const timelines = new Timelines(call, shelf);

  const socket = new LiveSocket({
    serverUrl,
    token,
    onSignedOut,
    onEvent(event) {
      applyEvent(parts, event);
      if (event.type === 'ready') outbox.drain();
    },
    onDown() {
      // A network that blocks sockets may still let requests through.
      if (liveness.store.getState().connection === 'connecting') cache.refresh();
      liveness.store.setState({ connection: 'offline', online: [] });
    },
  });
  const parts: AccountParts = {
    userId: user.id,
    call,
    socket,
    queries,
    cache,
    timelines,
    liveness,
    memory,
    photoFiles,
    warn,
  };
  const outbox = new Outbox<Write>({
    storage,
    key: outboxKey,
    newId,
    handling: (entry) => handlingOf(parts, entry),
    onStorageFault: () => warn(t('common.storageFull')),
  });
  await outbox.load();

  /** For when the app comes to the front or the network returns. */
  function wake() {
    socket.wake();
    outbox.drain();
  }
  const stopWarming = keepWarm(parts);
  wake();

  return {
    ...parts,
    user,
    outbox,
    newId,
    wake,
    /** For a Retry button, or a pull to refresh. */
    tryAgain: () => {
      liveness.store.setState({ slow: false });
      wake();
      cache.refresh();
      timelines.syncWatched();
    },
    /** For when the app may be about to be ended. */
    save: shelf.flush,
    /** Where a photo or a GIF is, and what lets this user read it. */
    mediaSource: (path: string) => ({ uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } }),
    /** Stops everything. What is not kept is wiped from the phone. */
    async close(keep: 'everything' | 'outbox' | 'nothing') {
      socket.stop();
      timelines.stop();
      stopWarming();
      await Promise.all([outbox.stop(), shelf.close()]);
      cache.client.clear();
      if (keep === 'nothing') await Promise.all(outbox.entries.map((entry) => outbox.discard(entry)));
      if (keep !== 'everything')
        await removeKeys(storage, (key) => key.startsWith(prefix) && (keep === 'nothing' || key !== outboxKey));
    },
  };
}
