import { zoneLabel } from '@chatpace/contract';
import { t } from 'i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCrew, useDevice, useMe } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { space } from '../../theme';
import { dayAfter, dayLabel, printDay } from '../../utils/days';
import { dotted } from '../../utils/dotted';
import { ownTimeLabel } from '../../utils/runLabels';
import { clockLabel, momentOf, type WallClock } from '../../utils/zonedTime';
import { Chip, Fact, Labelled, Stack } from '../common';

interface Props {
  value: WallClock;
  onChange: (value: WallClock) => void;
  error?: string;
}

const QUICK_DAYS = [0, 1, 2, 3, 4, 5, 6];
const QUICK_TIMES = ['06:00', '07:00', '08:00', '09:00', '12:00', '18:00', '18:30', '19:00'];

/** A start time in the crew's zone: the system's pickers, and one-tap choices for the usual ones. */
export function WhenField({ value, onChange, error }: Props) {
  const { WhenPicker } = useDevice();
  const { timeZone } = useCrew();
  const today = useToday(timeZone);
  const ownTime = ownTimeLabel(momentOf(value, timeZone).toISOString(), timeZone, useMe().timeZone);

  const choices = (part: keyof WallClock, options: string[], titleOf: (option: string, at: number) => string) => (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.chips}
    >
      {options.map((option, at) => (
        <Chip
          key={option}
          title={titleOf(option, at)}
          on={value[part] === option}
          onPress={() => onChange({ ...value, [part]: option })}
        />
      ))}
    </ScrollView>
  );

  return (
    <Labelled label={t('runs.form.when')} error={error}>
      <Stack row wrap gap="sm">
        <WhenPicker part="day" label={t('runs.form.day')} value={value} onChange={onChange} />
        <WhenPicker part="time" label={t('runs.form.time')} value={value} onChange={onChange} />
      </Stack>
      <Stack>
        {choices(
          'day',
          QUICK_DAYS.map((days) => dayAfter(today, days)),
          (day, at) => (at < 2 ? dayLabel(day, today) : printDay(day, 'EEE d')),
        )}
        {choices('time', QUICK_TIMES, (time) => clockLabel(`${today}T${time}:00Z`, 'UTC'))}
      </Stack>
      {!!ownTime && (
        <Fact icon="globe-outline" text={dotted(t('runs.form.crewTime', { zone: zoneLabel(timeZone) }), ownTime)} />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
