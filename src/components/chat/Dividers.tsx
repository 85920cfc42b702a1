import { t } from 'i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { space, themed } from '../../theme';
import { dayLabel } from '../../utils/days';
import { Stack, Txt } from '../common';

/** Stands above the first message of a day, and above the first that is unread. */
export function Dividers({ day, unread }: { day: string | null; unread: boolean }) {
  const styles = useStyles();
  const today = useToday(useMe().timeZone);
  return (
    <Stack gap="md" style={styles.room}>
      {!!day && (
        <Txt kind="caption" tone="quiet" role="heading" centred>
          {dayLabel(day, today)}
        </Txt>
      )}
      {unread && (
        <Stack row gap="md">
          <View style={styles.rule} />
          <Txt kind="section" tone="accentText">
            {t('chat.newMessages')}
          </Txt>
          <View style={styles.rule} />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  room: { paddingTop: space.lg },
  rule: { flex: 1, height: 1, backgroundColor: palette.tintLine },
}));
