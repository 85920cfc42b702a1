import { View } from 'react-native';
import { corner, size, themed } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

export interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'grey' | 'filled' | 'bare';
  disabled?: boolean;
}

const INKS = { grey: 'text', filled: 'ink', bare: 'quiet' } as const;

export function RoundButton({ icon, label, onPress, look = 'grey', disabled }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Tap label={label} onPress={() => onPress()} disabled={disabled}>
      <View style={[styles.disc, styles[disabled ? 'grey' : look]]}>
        <Icon name={icon} tone={disabled ? 'quiet' : INKS[look]} scale={look === 'bare' ? 'lg' : 'md'} />
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  disc: {
    width: size.round,
    height: size.round,
    borderRadius: corner.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  grey: { backgroundColor: palette.field },
  filled: { backgroundColor: palette.accent },
  bare: {},
}));
