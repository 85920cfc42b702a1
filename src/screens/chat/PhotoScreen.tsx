import { StatusBar } from 'expo-status-bar';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton, ServerImage } from '../../components/common';
import type { ScreenProps } from '../../config/routes';
import { space, themed } from '../../theme';

const MOST_ZOOM = 4;

/** A photo on the whole screen. Pinch or tap twice to zoom. */
export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const zoom = useSharedValue(1);
  // From -1 to 1: how far the photo is moved, as a share of how far it can be at this zoom.
  const shift = useSharedValue({ x: 0, y: 0 });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM))),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : MOST_ZOOM / 2))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const spare = (zoom.get() - 1) / 2;
      const { x, y } = shift.get();
      if (spare > 0)
        shift.set({ x: clamp(x + changeX / (spare * width), -1, 1), y: clamp(y + changeY / (spare * height), -1, 1) });
    }),
  );

  const placed = useAnimatedStyle(() => {
    const spare = (zoom.get() - 1) / 2;
    return {
      transform: [
        { translateX: shift.get().x * spare * width },
        { translateY: shift.get().y * spare * height },
        { scale: zoom.get() },
      ],
    };
  });

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <GestureDetector gesture={gestures}>
        <Animated.View style={[StyleSheet.absoluteFill, placed]}>
          <ServerImage
            path={route.params.path}
            contentFit="contain"
            accessibilityLabel={t('chat.kinds.photo')}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </GestureDetector>
      <View style={[styles.close, { top: top + space.sm }]}>
        <RoundButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.black },
  close: { position: 'absolute', left: space.md },
}));
