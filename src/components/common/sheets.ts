import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

export interface OpenSheet {
  key: number;
  title: string;
  content: ReactNode;
  /** Nearly the whole screen, so that a field at its top stays clear of the keyboard. */
  tall?: boolean;
}

/** One sheet at a time. It keeps its content while it slides away. */
export const sheetStore = createStore<{ sheet: OpenSheet | null; closing: boolean }>(() => ({
  sheet: null,
  closing: false,
}));

let lastKey = 0;

export function showSheet(title: string, content: ReactNode, options?: Pick<OpenSheet, 'tall'>) {
  Keyboard.dismiss();
  sheetStore.setState({ sheet: { key: ++lastKey, title, content, ...options }, closing: false });
}

export const closeSheet = () => sheetStore.setState({ closing: true });

/** A handler that closes the sheet, and then acts. A second tap while it closes does nothing. */
export const closingSheet =
  <Args extends unknown[]>(act: (...args: Args) => unknown) =>
  (...args: Args) => {
    if (sheetStore.getState().closing) return;
    closeSheet();
    act(...args);
  };
