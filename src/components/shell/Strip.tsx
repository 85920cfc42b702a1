import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space, themed } from '../../theme';

/** A notice across the top of a screen. */
export function Strip({ children }: { children: ReactNode }) {
  return (
    <View role="alert" style={useStyles().strip}>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  strip: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.field,
    backgroundColor: palette.field,
  },
}));
