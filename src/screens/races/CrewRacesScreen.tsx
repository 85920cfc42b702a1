import { t } from 'i18next';
import { CrewTabScreen } from '../../components/crews/CrewTabScreen';
import { RaceList } from '../../components/races/RaceList';
import { useCrew } from '../../hooks/contexts';

export function CrewRacesScreen() {
  const { id } = useCrew();
  return (
    <CrewTabScreen title={t('common.tabs.CrewRaces')}>
      <RaceList crewId={id} shows={(race) => race.crewIds.includes(id)} />
    </CrewTabScreen>
  );
}
