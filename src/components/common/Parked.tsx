import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, Suspense, use, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Stack';

const NEVER = new Promise<never>(() => undefined);

// Not a hidden Activity: that ends FlashList's effects, after which it throws if its rows get fewer.
const Rest = ({ resting, children }: { resting: boolean; children: ReactNode }) => (resting ? use(NEVER) : children);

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
      <Suspense>
        <Rest resting={resting}>{children}</Rest>
      </Suspense>
    </Stack>
  );
}
