import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Stack';

/**
 * Rests a list while its screen is covered and has no size. A list that measured itself then would find every row
 * empty, draw them all, and lose its place.
 */
export function Parked({ children }: { children: ReactNode }) {
  const room = useRef<View>(null);
  const focused = useIsFocused();
  const [resting, setResting] = useState(false);
  const look = () => setResting(!focused && room.current?.clientWidth === 0);
  useLayoutEffect(look, [focused]);

  return (
    <Stack fill>
      <View ref={room} onLayout={look} style={StyleSheet.absoluteFill} />
      <Activity mode={resting ? 'hidden' : 'visible'}>{children}</Activity>
    </Stack>
  );
}
