import './src/i18n';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { toast } from './src/components/common';
import { Appearance } from './src/components/shell/Appearance';
import { Crash } from './src/components/shell/Crash';
import { Toasts } from './src/components/shell/Toasts';
import type { Device } from './src/device/device';
import { DeviceContext, GateContext, useDevice } from './src/hooks/contexts';
import { Entrance } from './src/navigation/Entrance';
import { type Gate, openGate } from './src/stores/gate';

/** Reads what the phone has stored, behind the splash screen. It waits for no request. */
function Launch() {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [gate, setGate] = useState<Gate>();

  useEffect(() => {
    const opening = openGate(device, toast);
    Promise.all([opening, loadAsync(Ionicons.font)]).then(([opened]) => setGate(opened), showBoundary);
    return () => void Promise.allSettled([opening.then(({ store }) => store.getState().account?.close('everything'))]);
  }, [device, showBoundary]);

  if (!gate) return null;
  return (
    <GateContext value={gate}>
      <Appearance>
        <ErrorBoundary FallbackComponent={Crash}>
          <Entrance />
        </ErrorBoundary>
        <Toasts />
      </Appearance>
    </GateContext>
  );
}

export function App({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <ErrorBoundary FallbackComponent={Crash}>
              <Launch />
            </ErrorBoundary>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
