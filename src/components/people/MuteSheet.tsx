import { DAY_MS, HOUR_MS, type Mute, type MuteChoice, MuteLevel } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount, useMe } from '../../hooks/contexts';
import { useMuteOf } from '../../hooks/conversations';
import { useNow } from '../../hooks/useNow';
import { useWrites } from '../../hooks/useWrites';
import { dotted } from '../../utils/dotted';
import { whenLabel } from '../../utils/runLabels';
import { Button, closingSheet, ListRow, Segments, showSheet, Stack } from '../common';

const SPANS = { hours: 8 * HOUR_MS, week: 7 * DAY_MS, always: null };
type Span = keyof typeof SPANS;

function MuteSheet({ conversationId, mute }: { conversationId: string; mute?: Mute }) {
  const { outbox } = useAccount();
  const now = useNow();
  const [level, setLevel] = useState(mute?.level ?? 'messages');
  const [span, setSpan] = useState<Span>('always');
  const set = closingSheet((choice: MuteChoice | null) => outbox.add({ kind: 'profile.mute', conversationId, choice }));
  const lasts = SPANS[span];

  return (
    <Stack gap="md">
      <View role="radiogroup" aria-label={t('mutes.what')}>
        {MuteLevel.options.map((each) => (
          <ListRow
            key={each}
            title={t(`mutes.levels.${each}`)}
            note={t(`mutes.notes.${each}`)}
            choice={{ role: 'radio', on: each === level }}
            onPress={() => setLevel(each)}
          />
        ))}
      </View>
      <Segments
        label={t('mutes.howLong')}
        value={span}
        onChange={setSpan}
        segments={(Object.keys(SPANS) as Span[]).map((value) => ({ value, title: t(`mutes.spans.${value}`) }))}
      />
      <Button
        title={t('mutes.mute')}
        onPress={() => set({ level, until: lasts ? new Date(now + lasts).toISOString() : null })}
      />
      {mute && <Button look="grey" title={t('mutes.unmute')} onPress={() => set(null)} />}
    </Stack>
  );
}

/** A conversation's mute: its icon, its state in words, and the sheet that changes it. */
export function useMuteControl() {
  const muteOf = useMuteOf();
  const writes = useWrites('profile');
  const { timeZone } = useMe();
  const now = useNow();

  return (conversationId: string, name: string) => {
    const mute = muteOf(conversationId);
    const state = t(`mutes.states.${mute?.level ?? 'off'}`);
    const note = mute?.until ? t('mutes.until', { state, when: whenLabel(mute.until, timeZone, now) }) : state;
    const bell = mute ? 'notifications-off-outline' : 'notifications-outline';
    const waiting = writes.some(
      (write) => write.kind === 'profile.mute' && write.conversationId === conversationId && !write.refusal,
    );
    return {
      icon: waiting ? 'time-outline' : bell,
      note: dotted(note, waiting && t('common.waiting')),
      onPress: () => showSheet(t('mutes.title', { name }), <MuteSheet conversationId={conversationId} mute={mute} />),
    } as const;
  };
}
