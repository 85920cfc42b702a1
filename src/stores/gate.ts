import { api, type Credentials, type Invite, type SignIn } from '@chatpace/contract';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { failedWith } from '../services/failure';
import { createCall } from '../services/http';
import { type Account, openAccount, type SyncDevice } from './account';
import { openStoredState } from './storedState';

const CREDENTIALS = 'credentials';
/** Tokens of sign-outs that the server has not heard of yet. Until it does, it would go on pushing to this phone. */
const UNENDED = 'unended';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** What belongs to the phone, whoever is signed in. */
interface PhoneChoices {
  appearance: (typeof APPEARANCES)[number];
  /** Waits here through installing, signing in and the name step. */
  invite: Invite | null;
  linkedRunId: string | null;
  /** The invite link that the last launch came with. */
  launchInvite: string | null;
  referrerRead: boolean;
}

export type Gate = Awaited<ReturnType<typeof openGate>>;

/** Who is signed in on this phone. */
export async function openGate(device: SyncDevice & Pick<Device, 'secrets'>, warn: (text: string) => void) {
  const { secrets, serverUrl, storage } = device;
  const store = createStore<{ account: Account | null }>(() => ({ account: null }));
  const call = createCall(serverUrl);
  let leaving: Promise<unknown> = Promise.resolve();

  async function readSecret<T>(key: string) {
    return JSON.parse((await secrets.getItem(key)) ?? 'null') as T | null;
  }

  async function enter(credentials: Credentials) {
    const account: Account = await openAccount(device, credentials, {
      warn,
      onSignedOut: () => void leave(account, 'outbox'),
    });
    store.setState({ account });
  }

  function leave(account: Account, keep: 'outbox' | 'nothing') {
    if (store.getState().account !== account) return leaving;
    store.setState({ account: null });
    return (leaving = Promise.all([secrets.removeItem(CREDENTIALS), account.close(keep)]));
  }

  async function changeUnended(change: (tokens: string[]) => string[]) {
    const tokens = change((await readSecret<string[]>(UNENDED)) ?? []);
    await (tokens.length > 0 ? secrets.setItem(UNENDED, JSON.stringify(tokens)) : secrets.removeItem(UNENDED));
  }

  async function endOldSignIns() {
    for (const token of (await readSecret<string[]>(UNENDED)) ?? []) {
      const ended = await createCall(serverUrl, token)(api.signOut, {}).then(
        () => true,
        (error) => failedWith(error, 'signed_out'),
      );
      if (ended) await changeUnended((tokens) => tokens.filter((each) => each !== token));
    }
  }

  const [choices, stored] = await Promise.all([
    openStoredState<PhoneChoices>(storage, 'phone', {
      appearance: 'system',
      invite: null,
      linkedRunId: null,
      launchInvite: null,
      referrerRead: false,
    }),
    readSecret<Credentials>(CREDENTIALS),
  ]);
  if (stored) await enter(stored);
  void endOldSignIns();

  return {
    store,
    choices,
    requestCode: (email: string) => call(api.requestCode, { body: { email } }),
    signIn: async (body: SignIn) => {
      const credentials = await call(api.verifyCode, { body });
      await leaving;
      await secrets.setItem(CREDENTIALS, JSON.stringify(credentials));
      await enter(credentials);
    },
    signOut: async () => {
      const { account } = store.getState();
      const credentials = await readSecret<Credentials>(CREDENTIALS);
      if (credentials) await changeUnended((tokens) => [...tokens, credentials.token]);
      if (account) await leave(account, 'nothing');
      await endOldSignIns();
    },
    deleteAccount: async (account: Account, messages: 'keep' | 'erase') => {
      await account.call(api.deleteMe, { query: { messages } });
      // The closed socket may have signed the user out first, and that keeps the outbox.
      await leave(account, 'outbox');
      await account.close('nothing');
    },
    wake: () => {
      store.getState().account?.wake();
      void endOldSignIns();
    },
  };
}
