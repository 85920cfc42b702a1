import { View } from 'react-native';
import { corner, space, themed } from '../../theme';
import { Txt } from './Txt';

interface Props {
  text: string;
  label?: string;
  quiet?: boolean;
}

export function Badge({ text, label, quiet }: Props) {
  const styles = useStyles();
  return (
    <View role={label ? 'img' : undefined} aria-label={label} style={[styles.badge, quiet && styles.quiet]}>
      <Txt kind="tag" tone={quiet ? 'text' : 'ink'} centred numberOfLines={1}>
        {text}
      </Txt>
    </View>
  );
}

const useStyles = themed((palette) => ({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
  quiet: { backgroundColor: palette.field },
}));
