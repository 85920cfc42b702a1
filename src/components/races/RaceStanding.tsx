import { t } from 'i18next';
import { partIn, type ShownRace } from '../../stores/writes/races';
import { Fact } from '../common';

/** Says so if a race's stamp or one of its changes is still to come. */
export function RaceStanding({ race }: { race: ShownRace }) {
  return (
    <>
      {!race.stamped && partIn(race, race.ownerId)?.status === 'finished' && (
        <Fact icon="ribbon-outline" text={t('races.stampLater')} />
      )}
      {race.waiting && <Fact icon="time-outline" text={t('common.notSeenYet')} />}
    </>
  );
}
