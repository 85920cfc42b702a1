import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import '../../src/i18n';
import { openGate } from '../../src/stores/gate';
import { withChatWrites } from '../../src/stores/writes/chat';

globalThis.WebSocket = WebSocket;

export function memoryStorage(entries = []) {
  const items = new Map(entries);
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** The app's own sync code, signed in as `person`, on storage that outlasts its restarts. */
export async function openPhone(serverUrl, person) {
  const photos = new Map();
  const device = {
    serverUrl,
    newId: randomUUID,
    storage: memoryStorage(),
    secrets: memoryStorage(),
    photoFiles: { formPart: async (id) => new Blob([photos.get(id)]), drop: (id) => photos.delete(id) },
  };
  await device.secrets.setItem('credentials', JSON.stringify({ token: person.token, user: person.user }));

  const phone = {
    device,
    photos,
    warnings: [],
    gate: null,
    get account() {
      return phone.gate.store.getState().account;
    },
    async start() {
      phone.gate = await openGate(device, (text) => phone.warnings.push(text));
    },
    stop: () => phone.account?.close('everything'),
    /** Ends the app with no warning: only what had reached storage is kept. */
    async kill() {
      const stored = [...device.storage.items];
      await phone.stop();
      device.storage = memoryStorage(stored);
    },
    send: (conversationId, body, rest = {}) =>
      phone.account.outbox.add({
        kind: 'chat.send',
        conversationId,
        message: { id: randomUUID(), kind: 'text', body, mentions: [], ...rest },
      }),
    /** The messages that the chat would show. */
    chat(conversationId) {
      const { timelines, outbox, userId } = phone.account;
      const entries = outbox.entries.filter(
        (entry) => entry.kind.startsWith('chat.') && entry.conversationId === conversationId,
      );
      return withChatWrites(timelines.get(conversationId)?.messages ?? [], entries, userId);
    },
  };
  await phone.start();
  return phone;
}
