import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { size } from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  label?: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it has a role, room for a thumb, and shows that it is pressed. */
export function Tap({ label, style, pressedStyle = styles.pressed, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [styles.touch, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  touch: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
