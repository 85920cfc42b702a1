import type { Place } from '@chatpace/contract';
import { Accuracy, getCurrentPositionAsync, PermissionStatus, useForegroundPermissions } from 'expo-location';
import { useEffect, useState } from 'react';
import { useInFront } from './useInFront';

export function useMyPlace(onFound: (place: Place) => void) {
  const [permission, ask, check] = useForegroundPermissions();
  const [search, setSearch] = useState<'idle' | 'busy' | 'failed'>('idle');
  const inFront = useInFront();

  // The user may be back from allowing it in Settings.
  useEffect(() => {
    if (inFront) void check();
  }, [inFront, check]);

  async function find() {
    setSearch('busy');
    try {
      if ((await ask()).granted) {
        const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
        onFound({ lat: coords.latitude, lng: coords.longitude });
      }
      setSearch('idle');
    } catch {
      setSearch('failed');
    }
  }

  return { find: () => void find(), search, denied: permission?.status === PermissionStatus.DENIED };
}
