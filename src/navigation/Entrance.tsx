import { QueryClientProvider } from '@tanstack/react-query';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Directory } from '../components/shell/Directory';
import { AccountContext, useGate } from '../hooks/contexts';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';

/** Everything below here belongs to one account, and goes with it. */
export function Entrance() {
  const { account } = useStore(useGate().store);
  useIncomingLinks();
  useEffect(() => hide(), []);

  if (!account) return <SignedOut />;
  return (
    <AccountContext value={account} key={account.userId}>
      <QueryClientProvider client={account.cache.client}>
        <Directory>
          <SignedIn />
        </Directory>
      </QueryClientProvider>
    </AccountContext>
  );
}
