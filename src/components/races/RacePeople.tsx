import type { Race, RaceStatus } from '@chatpace/contract';
import { t } from 'i18next';
import { finishTimeLabel } from '../../utils/finishTime';
import { Badge, Icon, Txt } from '../common';
import { PeopleSection } from '../people/PeopleSection';
import { RUNNING_STATUSES, SUPPORTING_STATUSES, thoseWho } from './raceRoles';

/** Finishers, fastest first; then the other runners; and apart from them, those who support or are interested. */
export function RacePeople({ race }: { race: Race }) {
  const finishers = thoseWho(race, ['finished'])
    .sort((a, b) => (a.finishSeconds ?? Number.MAX_VALUE) - (b.finishSeconds ?? Number.MAX_VALUE))
    .map(({ userId, finishSeconds }) => ({
      userId,
      trail: finishSeconds ? (
        <Txt kind="figure">{finishTimeLabel(finishSeconds)}</Txt>
      ) : (
        <Icon name="checkmark-circle" tone="accentText" />
      ),
    }));
  const labelled = (statuses: RaceStatus[]) =>
    thoseWho(race, statuses).map(({ userId, status }) => ({
      userId,
      trail: <Badge quiet text={t(`races.statuses.${status}`)} />,
    }));

  return (
    <>
      <PeopleSection title={t('races.finishers')} rows={finishers} />
      <PeopleSection
        title={t('races.runners')}
        rows={labelled(RUNNING_STATUSES.filter((status) => status !== 'finished'))}
      />
      <PeopleSection title={t('races.support')} rows={labelled(SUPPORTING_STATUSES)} />
      <PeopleSection
        title={t('races.statuses.interested')}
        rows={thoseWho(race, ['interested']).map(({ userId }) => ({ userId }))}
      />
    </>
  );
}
