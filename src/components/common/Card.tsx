import { View, type ViewProps } from 'react-native';
import { corner, shadow, space, themed } from '../../theme';

interface Props extends ViewProps {
  /** The one card on a screen that matters most. */
  tinted?: boolean;
  /** For a card of list rows, which bring their own room. */
  rows?: boolean;
}

export function Card({ tinted, rows, style, ...rest }: Props) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, tinted && styles.tinted, rows && styles.rows, style]} />;
}

const useStyles = themed((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: corner.card,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
  tinted: { borderColor: palette.tintLine, backgroundColor: palette.tint },
  rows: { gap: 0, paddingVertical: space.xs },
}));
