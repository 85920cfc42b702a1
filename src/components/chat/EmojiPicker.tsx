import type { Message } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { corner, themed } from '../../theme';
import { closingSheet, Icon, Stack, Tap, Txt } from '../common';
import { useReact } from './useReact';

const PER_ROW = 6;
const EMOJI = `👍 ❤️ 🔥 😂 👏 💪 🙌 🎉 🙏 👀 💯 ✅ 😀 😅 😍 😎 🤔 😮 😢 😱 🥵 🥶 😴 🤕 🏃 🏃‍♀️ 🚴 👟 🏅 🏁
  ⛰️ ☀️ 🌧️ ❄️ 🐢 🚀 ☕ 🍺 🍕 🍌 👋 👎`.split(/\s+/);

/** A row of quick reactions, which opens out into more. */
export function EmojiPicker({ message }: { message: Message }) {
  const styles = useStyles();
  const { has, toggle } = useReact(message);
  const [open, setOpen] = useState(false);

  return (
    <Stack row wrap>
      {(open ? EMOJI : EMOJI.slice(0, PER_ROW - 1)).map((emoji) => (
        <Tap
          key={emoji}
          role="checkbox"
          aria-checked={has(emoji)}
          style={[styles.cell, has(emoji) && styles.own]}
          onPress={closingSheet(() => toggle(emoji))}
        >
          <Txt kind="emoji">{emoji}</Txt>
        </Tap>
      ))}
      {!open && (
        <Tap label={t('chat.moreEmoji')} style={styles.cell} onPress={() => setOpen(true)}>
          <Icon name="add-circle-outline" tone="quiet" scale="xl" />
        </Tap>
      )}
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  cell: { width: `${Math.floor(1000 / PER_ROW) / 10}%`, alignItems: 'center', borderRadius: corner.pill },
  own: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.tint },
}));
