import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../../theme';

/**
 * At the foot of a screen, it is as tall as the part that the keyboard covers. KeyboardAvoidingView finds that by
 * measuring itself, which fails while a screen slides in.
 */
export function KeyboardRoom() {
  const { height: lift } = useReanimatedKeyboardAnimation();
  const tabBar = useContext(BottomTabBarHeightContext) === undefined ? 0 : size.tabBar;
  const below = useSafeAreaInsets().bottom + tabBar;
  const room = useAnimatedStyle(() => ({ height: Math.max(0, -lift.get() - below) }));
  return <Animated.View testID="keyboard-room" style={room} />;
}
