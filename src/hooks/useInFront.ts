import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onChange(look: () => void) {
  const subscription = AppState.addEventListener('change', look);
  return () => subscription.remove();
}

export const useInFront = () => useSyncExternalStore(onChange, () => AppState.currentState !== 'background');
