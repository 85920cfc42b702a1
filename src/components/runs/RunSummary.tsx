import type { Run } from '@chatpace/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCrew, useMe } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { printDay } from '../../utils/days';
import { distanceLabel } from '../../utils/distance';
import { dotted } from '../../utils/dotted';
import { ownTimeLabel } from '../../utils/runLabels';
import { clockLabel, dayOf } from '../../utils/zonedTime';
import { Icon, Stack, Tap, Txt } from '../common';
import { ThreadCount } from './ThreadCount';
import { DateTile } from './DateTile';

/** A run's date, title and main facts. A tap opens the run. */
export function RunSummary({ run }: { run: Run }) {
  const navigation = useNavigation();
  const { timeZone } = useCrew();
  const me = useMe();
  const today = useToday(timeZone);
  const day = dayOf(run.startsAt, timeZone);
  const sharesToday = (part: string) => day.startsWith(today.slice(0, part.length));

  const facts = dotted(
    !sharesToday('YYYY-MM') && printDay(day, sharesToday('YYYY') ? 'd MMM' : 'd MMM yyyy'),
    clockLabel(run.startsAt, timeZone),
    ownTimeLabel(run.startsAt, timeZone, me.timeZone),
    run.distanceKm && distanceLabel(run.distanceKm, me.units),
    run.spot?.name,
    run.seriesId && t('runs.weekly'),
  );
  return (
    <Tap onPress={() => navigation.navigate('Run', { crewId: run.crewId, runId: run.id })}>
      <Stack row gap="md">
        <DateTile day={day} />
        <Stack fill gap="hair">
          <Stack row gap="xs">
            {run.activity === 'ride' && <Icon name="bicycle" label={t('runs.activities.ride')} />}
            <Txt kind="heading" numberOfLines={2}>
              {run.title}
            </Txt>
          </Stack>
          <Txt kind="note" tone="quiet">
            {facts}
          </Txt>
          <ThreadCount count={run.threadCount} />
        </Stack>
      </Stack>
    </Tap>
  );
}
