import { api } from '@chatpace/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { closeSheet } from '../components/common';
import { crewStack } from '../config/routes';
import type { PushTarget } from '../device/device';
import { useAccount, useDevice, useGate } from '../hooks/contexts';
import { acceptInvite } from '../hooks/crews';
import { useLive } from '../hooks/useLive';
import { explain, isPassing } from '../services/failure';

function showing({ crewId, runId, conversationId }: PushTarget) {
  if (!crewId) return CommonActions.navigate(conversationId ? 'Dm' : 'Home', { conversationId });
  if (!runId) return CommonActions.reset(crewStack(crewId, conversationId ? 'Chat' : 'Board'));
  return CommonActions.navigate('Run', { crewId, runId, tab: conversationId ? 'thread' : 'details' });
}

/** Takes the user to where an invite, a run's link or a tapped notification leads. */
export function Arrivals() {
  const navigation = useNavigation();
  const { pushes } = useDevice();
  const { choices } = useGate();
  const account = useAccount();
  const invite = useStore(choices, (chosen) => chosen.invite);
  const runId = useStore(choices, (chosen) => chosen.linkedRunId);
  const offline = useLive((live) => live.connection === 'offline');

  useEffect(
    () =>
      pushes.onOpen((target) => {
        closeSheet();
        navigation.dispatch(showing(target));
      }),
    [pushes, navigation],
  );

  useEffect(() => {
    if (offline || !(invite || runId)) return;
    async function follow() {
      try {
        if (invite) navigation.dispatch(showing({ crewId: (await acceptInvite(account, invite)).id }));
        if (runId)
          navigation.dispatch(
            showing({ runId, crewId: (await account.call(api.getRun, { params: { id: runId } })).crewId }),
          );
      } catch (error) {
        account.warn(explain(error));
        // The link is kept, and tried again at the next connection.
        if (isPassing(error)) return;
      }
      void choices.setState({ invite: null, linkedRunId: null });
    }
    void follow();
  }, [offline, invite, runId, account, choices, navigation]);

  return null;
}
