import type { Message } from '@chatpace/contract';
import { View } from 'react-native';
import { corner, space, themed } from '../../theme';
import { Stack, Tap, Txt } from '../common';
import { useChatPlace } from './chatContext';
import { useReact } from './useReact';

export function Reactions({ message }: { message: Message }) {
  const styles = useStyles();
  const { writable } = useChatPlace();
  const { has, toggle } = useReact(message);
  const counts = new Map<string, number>();
  for (const { emoji } of message.reactions) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);

  return (
    <Stack row wrap style={styles.all}>
      {[...counts].map(([emoji, count]) => (
        <Tap key={emoji} role="checkbox" aria-checked={has(emoji)} disabled={!writable} onPress={() => toggle(emoji)}>
          <View style={[styles.chip, has(emoji) && styles.own]}>
            <Txt kind={has(emoji) ? 'tag' : 'note'}>
              {emoji} {count}
            </Txt>
          </View>
        </Tap>
      ))}
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  all: { columnGap: space.xs, marginVertical: -space.xs - space.hair },
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corner.pill,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  own: { paddingVertical: space.xs - 1, borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.tint },
}));
