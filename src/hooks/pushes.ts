import { api } from '@chatpace/contract';
import { useEffect } from 'react';
import type { Pushes } from '../device/device';
import type { Account } from '../stores/account';
import { useAccount, useDevice } from './contexts';
import { useInFront } from './useInFront';
import { useLive } from './useLive';

/** A try that fails is made again at the next connection. */
function registerForPush(account: Account, pushes: Pushes, ask: boolean) {
  void Promise.allSettled([pushes.address(ask).then((body) => body && account.call(api.setPushToken, { body }))]);
}

export function usePushRegistration() {
  const account = useAccount();
  const { pushes } = useDevice();
  const online = useLive((live) => live.connection === 'online');
  const inFront = useInFront();
  useEffect(() => {
    if (online && inFront) registerForPush(account, pushes, false);
  }, [account, pushes, online, inFront]);
}

/** Asks for permission once, after the first RSVP or message, when it is clear what pushes are for. */
export function useOfferPush() {
  const account = useAccount();
  const { pushes } = useDevice();
  return () => {
    if (account.memory.getState().askedForPush) return;
    account.memory.setState({ askedForPush: true });
    registerForPush(account, pushes, true);
  };
}
