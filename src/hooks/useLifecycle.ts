import NetInfo from '@react-native-community/netinfo';
import { useEffect, useEffectEvent } from 'react';
import { useAccount, useGate, useMe } from './contexts';
import { usePushRegistration } from './pushes';
import { deviceZone } from './region';
import { useInFront } from './useInFront';

// The socket tells whether our server can be reached. NetInfo's own test would call somebody else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Ties the account to the phone: its network, its coming to the front, and its time zone. */
export function useLifecycle() {
  const { wake } = useGate();
  const { save, outbox } = useAccount();
  const me = useMe();
  const inFront = useInFront();
  usePushRegistration();

  useEffect(() => NetInfo.addEventListener(wake), [wake]);

  // Only on coming to the front, or two phones in different zones would correct each other without end.
  const followDeviceZone = useEffectEvent(() => {
    const deviceTimeZone = deviceZone();
    if (deviceTimeZone && !me.timeZonePinned && deviceTimeZone !== me.timeZone)
      void outbox.add({ kind: 'profile.update', changes: { deviceTimeZone } });
  });

  useEffect(() => {
    if (!inFront) return void save();
    wake();
    followDeviceZone();
  }, [inFront, wake, save]);
}
