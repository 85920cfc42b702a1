import type { Place } from '@chatpace/contract';
import { Accuracy, getCurrentPositionAsync, PermissionStatus, useForegroundPermissions } from 'expo-location';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useInFront } from './useInFront';

export function useMyPlace(onFound: (place: Place) => void) {
  const [permission, ask, check] = useForegroundPermissions();
  const [search, setSearch] = useState<'idle' | 'busy' | 'refused' | 'failed'>('idle');
  const inFront = useInFront();

  // The user may be back from allowing it in Settings.
  useEffect(() => {
    if (inFront) void check();
  }, [inFront, check]);

  async function find() {
    setSearch('busy');
    try {
      if (!(await ask()).granted) return setSearch('refused');
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      onFound({ lat: coords.latitude, lng: coords.longitude });
      setSearch('idle');
    } catch {
      setSearch('failed');
    }
  }

  // Android also says denied once an "Only this time" has run out.
  const mayHaveLapsed = Platform.OS === 'android' && permission?.canAskAgain && search !== 'refused';
  return { find: () => void find(), search, denied: permission?.status === PermissionStatus.DENIED && !mayHaveLapsed };
}
