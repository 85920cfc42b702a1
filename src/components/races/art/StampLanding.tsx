import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../theme';

interface Props {
  landing: boolean;
  onLanded?: () => void;
  /** In degrees, at rest. */
  tilt: number;
  style: ViewStyle;
  children: ReactNode;
}

// Heights above the paper.
const RAISED = 1;
const PRESSED = -0.06;

/** Brings the stamp down on the paper. Under reduced motion, Reanimated ends each spring at once. */
export function StampLanding({ landing, onLanded, tilt, style, children }: Props) {
  const height = useSharedValue(landing ? RAISED : 0);
  const onHit = useEffectEvent(() => onLanded?.());

  useEffect(() => {
    if (!landing) return;
    const release = () => {
      height.set(withSpring(0, motion.spring));
      onHit();
    };
    height.set(RAISED);
    height.set(
      withSpring(PRESSED, { ...motion.spring, overshootClamping: true }, (hit) => {
        if (hit) scheduleOnRN(release);
      }),
    );
  }, [landing, height]);

  const falling = useAnimatedStyle(() => ({
    opacity: interpolate(height.get(), [0.2, RAISED], [1, 0], 'clamp'),
    transform: [{ scale: 1 + 1.3 * height.get() }, { rotate: `${tilt * (1 + height.get())}deg` }],
  }));

  return (
    <Animated.View testID="race-stamp" style={[style, falling]}>
      {children}
    </Animated.View>
  );
}
