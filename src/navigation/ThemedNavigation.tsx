import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import type { Routes } from '../config/routes';
import { darkPalette, usePalette } from '../theme';

export const Pages = createNativeStackNavigator<Routes>();

export function ThemedNavigation(props: { initialState?: InitialState; children: ReactNode }) {
  const palette = usePalette();
  const theme = useMemo(() => {
    const base = palette === darkPalette ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.ground } };
  }, [palette]);
  return <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...props} />;
}
