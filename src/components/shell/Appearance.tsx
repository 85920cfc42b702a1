import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance as SystemAppearance, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useGate } from '../../hooks/contexts';
import { darkPalette, lightPalette, PaletteContext } from '../../theme';

/** Light or dark, by the user's choice or else the system's. */
export function Appearance({ children }: { children: ReactNode }) {
  const chosen = useStore(useGate().choices, (choices) => choices.appearance);
  const system = useColorScheme();
  const dark = (chosen === 'system' ? system : chosen) === 'dark';
  const palette = dark ? darkPalette : lightPalette;
  useEffect(() => void setBackgroundColorAsync(palette.ground), [palette]);
  // For the keyboard and the system's dialogs. A browser has no such call.
  useEffect(() => SystemAppearance.setColorScheme?.(chosen === 'system' ? 'unspecified' : chosen), [chosen]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
