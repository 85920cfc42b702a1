import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export const PaletteContext = createContext(lightPalette);

export const usePalette = () => useContext(PaletteContext);

/** Turns a palette-to-styles function into a hook. Both sheets are made once, not per component. */
export function themed<T extends StyleSheet.NamedStyles<T>>(toStyles: (palette: Palette) => T) {
  const light = StyleSheet.create(toStyles(lightPalette));
  const dark = StyleSheet.create(toStyles(darkPalette));
  return function useStyles() {
    return usePalette() === darkPalette ? dark : light;
  };
}
