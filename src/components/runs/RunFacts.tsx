import type { Run } from '@chatpace/contract';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { useCrew, useMe } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { space } from '../../theme';
import { dayLabel } from '../../utils/days';
import { distanceLabel } from '../../utils/distance';
import { ownTimeLabel } from '../../utils/runLabels';
import { clockLabel, dayOf } from '../../utils/zonedTime';
import { Fact, Stack, Txt } from '../common';

/** A run's time in large figures, its title, and how far and how fast it goes. */
export function RunFacts({ run }: { run: Run }) {
  const { timeZone } = useCrew();
  const me = useMe();
  const today = useToday(timeZone);
  const ownTime = ownTimeLabel(run.startsAt, timeZone, me.timeZone);

  return (
    <Stack gap="xs">
      <Stack row wrap style={styles.when}>
        <Txt kind="hero">{clockLabel(run.startsAt, timeZone)}</Txt>
        <Txt kind="label" tone="quiet">
          {dayLabel(dayOf(run.startsAt, timeZone), today)}
        </Txt>
      </Stack>
      <Txt kind="title">{run.title}</Txt>
      <Stack row wrap style={styles.facts}>
        <Fact
          icon={run.activity === 'ride' ? 'bicycle-outline' : 'footsteps-outline'}
          text={run.distanceKm ? distanceLabel(run.distanceKm, me.units) : t(`runs.activities.${run.activity}`)}
        />
        {!!run.paceNote && <Fact icon="speedometer-outline" text={run.paceNote} />}
        {!!run.seriesId && <Fact icon="repeat" text={t('runs.weekly')} />}
        {!!ownTime && <Fact icon="globe-outline" text={ownTime} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'baseline', columnGap: space.sm },
  facts: { columnGap: space.lg, rowGap: space.xs, paddingTop: space.xs },
});
