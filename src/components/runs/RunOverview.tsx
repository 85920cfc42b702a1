import { RsvpStatus } from '@chatpace/contract';
import { t } from 'i18next';
import { useCrew, useIdentify } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import type { ShownRun } from '../../stores/writes/runs';
import { countdownLabel } from '../../utils/runLabels';
import { Badge, Card, LinkedText, Scroll, Section, Stack, Txt } from '../common';
import { PeopleSection } from '../people/PeopleSection';
import { placeLabel } from '../spots/openDirections';
import { idsWith } from './Attendees';
import { RsvpControl } from './RsvpControl';
import { RunFacts } from './RunFacts';
import { RunStanding } from './RunStanding';
import { SpotLine } from './SpotLine';

export function RunOverview({ run }: { run: ShownRun }) {
  const { name } = useIdentify()(run.createdBy);
  const countdown = countdownLabel(run.startsAt, useCrew().timeZone, useNow());
  const upcoming = run.state === 'upcoming';

  return (
    <Scroll>
      <Card tinted={upcoming}>
        <Stack row spread gap="sm">
          <Txt kind="note" tone="quiet" numberOfLines={1}>
            {t('runs.postedBy', { name })}
          </Txt>
          {run.state !== 'cancelled' && <Badge quiet={!upcoming} text={upcoming ? countdown : t('runs.past')} />}
        </Stack>
        <Stack>
          <RunFacts run={run} />
          {(upcoming || run.spot) && <SpotLine spot={run.spot} />}
          {run.spot && (
            <Txt kind="note" tone="quiet" selectable>
              {run.spot.note ? `${run.spot.note}\n` : ''}
              {placeLabel(run.spot)}
            </Txt>
          )}
        </Stack>
        {upcoming && <RsvpControl run={run} track="card" />}
        <RunStanding run={run} />
      </Card>

      {!!run.details && (
        <Section title={t('runs.details')}>
          <Txt selectable>
            <LinkedText text={run.details} />
          </Txt>
        </Section>
      )}
      {RsvpStatus.options.map((status) => (
        <PeopleSection
          key={status}
          title={t(`runs.rsvp.${status}`)}
          rows={idsWith(run, status).map((userId) => ({ userId }))}
        />
      ))}
    </Scroll>
  );
}
