import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { corner, motion, space, type Tone, usePalette } from '../../theme';
import { Icon, Stack, Txt } from '../common';
import { Avatar } from './Avatar';

interface Props {
  userIds: string[];
  caption: string;
  /** What the stack lies on, which rings each avatar. */
  on?: Tone;
  /** The user's own avatar moves in if it appears now. */
  arriving?: boolean;
  /** These get a finisher's mark. */
  markedIds?: string[];
  most?: number;
}

const MOVE_IN = FadeInDown.duration(motion.slow);

/** A few avatars, the user's own first, and a count. */
export function AvatarStack({ userIds, caption, on = 'card', arriving, markedIds, most = 3 }: Props) {
  const { userId } = useAccount();
  const identify = useIdentify();
  const palette = usePalette();
  const shown = (userIds.includes(userId) ? [userId, ...userIds.filter((id) => id !== userId)] : userIds).slice(
    0,
    most,
  );
  const names = shown.map((id) => identify(id).name).join(', ');

  const faces = shown.map((id, at) => {
    const layer = { zIndex: most - at };
    const face = (
      <View key={id} style={[styles.ring, layer, { borderColor: palette[on] }]}>
        <Avatar userId={id} scale="sm" />
        {markedIds?.includes(id) && (
          <View testID="finisher-mark" style={[styles.mark, { backgroundColor: palette[on] }]}>
            <Icon name="checkmark-circle" tone="accentText" scale="xs" />
          </View>
        )}
      </View>
    );
    return id === userId ? (
      <Animated.View key={id} entering={arriving ? MOVE_IN : undefined} style={layer}>
        {face}
      </Animated.View>
    ) : (
      face
    );
  });

  return (
    <Stack
      row
      gap="md"
      accessible
      role="img"
      aria-label={names ? `${caption}: ${names}` : caption}
      style={styles.stack}
    >
      {faces.length > 0 && <Stack row>{faces}</Stack>}
      <Txt kind="tag" tone={faces.length > 0 ? 'text' : 'quiet'}>
        {caption}
      </Txt>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stack: { minHeight: space.wide, flexShrink: 1 },
  ring: { marginRight: -space.sm, borderWidth: space.hair, borderRadius: corner.pill },
  mark: { position: 'absolute', right: -space.xs, bottom: -space.xs, padding: 1, borderRadius: corner.pill },
});
