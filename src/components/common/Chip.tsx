import { View } from 'react-native';
import { corner, space, themed } from '../../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  title: string;
  label?: string;
  on: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({ title, label = title, on, role = 'radio', onPress }: Props) {
  const styles = useStyles();
  return (
    <Tap role={role} aria-checked={on} label={label} onPress={onPress}>
      <View style={[styles.chip, on && styles.on]}>
        {on && <Icon name="checkmark" tone="accentText" scale="xs" />}
        <Txt kind="tag">{title}</Txt>
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: space.wide,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.pill,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.accent, backgroundColor: palette.tint },
}));
