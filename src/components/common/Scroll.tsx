import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '../../theme';
import { Stack } from './Stack';

/** Room under a focused field for its error, and for a form's button. */
const CLEAR_OF_KEYBOARD = size.control.large + 2 * space.wide;

/** A screen's scrolling content, which keeps the focused field above the keyboard. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEAR_OF_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grown}
    >
      <Stack gap="xxl" style={[styles.grown, styles.content]}>
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
});
