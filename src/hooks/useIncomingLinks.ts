import { readInvite, readRunLink } from '@chatpace/contract';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { useDevice, useGate } from './contexts';

/** Notes an invite or a run that a link or the store brought. The signed-in app acts on it. */
export function useIncomingLinks() {
  const { choices } = useGate();
  const { installReferrer } = useDevice();

  useEffect(() => {
    function take(link: string | null) {
      const [invite, linkedRunId] = [readInvite(link ?? ''), readRunLink(link ?? '')];
      if (invite) void choices.setState({ invite });
      if (linkedRunId) void choices.setState({ linkedRunId });
    }
    /** Android hands the launch link over again when it restores the app, and that must not rejoin a crew. */
    function takeLaunchLink(link: string | null) {
      const launchInvite = readInvite(link ?? '') && link;
      if (!launchInvite || launchInvite !== choices.getState().launchInvite) take(link);
      void choices.setState({ launchInvite });
    }
    async function takeReferrer() {
      take(await installReferrer());
      void choices.setState({ referrerRead: true });
    }
    // A store that doesn't answer is asked again at the next launch.
    void Promise.allSettled([
      Linking.getInitialURL().then(takeLaunchLink),
      ...(choices.getState().referrerRead ? [] : [takeReferrer()]),
    ]);
    const subscription = Linking.addEventListener('url', ({ url }) => take(url));
    return () => subscription.remove();
  }, [choices, installReferrer]);
}
