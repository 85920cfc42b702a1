import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { sheetStore } from '../components/common';
import { SheetHost } from '../components/shell/SheetHost';
import { crewStack } from '../config/routes';
import { useAccount, useMe } from '../hooks/contexts';
import { useLifecycle } from '../hooks/useLifecycle';
import { NameScreen } from '../screens/signIn/NameScreen';
import { AllScreens } from './AllScreens';
import { Arrivals } from './Arrivals';
import { ThemedNavigation } from './ThemedNavigation';

const Screens = memo(AllScreens);

export function SignedIn() {
  const { memory, cache, queries } = useAccount();
  const { displayName } = useMe();
  const underSheet = useStore(sheetStore, ({ sheet, closing }) => sheet !== null && !closing);
  const [lastCrew] = useState(() => cache.peek(queries.crews)?.find(({ id }) => id === memory.getState().lastCrewId));
  useLifecycle();

  if (!displayName) return <NameScreen />;
  return (
    <ThemedNavigation initialState={lastCrew && crewStack(lastCrew.id)}>
      {/* A collapsable view is made only while it is hidden, and each sheet would detach the native screens. */}
      <View collapsable={false} aria-hidden={underSheet} style={styles.screens}>
        <Screens />
      </View>
      <SheetHost />
      <Arrivals />
    </ThemedNavigation>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
