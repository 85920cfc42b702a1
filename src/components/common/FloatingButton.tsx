import { corner, shadow, size, space, themed } from '../../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface Props {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tap label={label} onPress={onPress} style={styles.button} pressedStyle={styles.pressed}>
      <Icon name="add" tone="ink" scale="xl" />
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.control.large,
    height: size.control.large,
    alignItems: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
    boxShadow: shadow.lifted,
  },
  pressed: { backgroundColor: palette.accentPressed },
}));
