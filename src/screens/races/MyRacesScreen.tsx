import { t } from 'i18next';
import { useState } from 'react';
import { RaceList } from '../../components/races/RaceList';
import { Screen } from '../../components/shell/Screen';
import { TopTabs } from '../../components/shell/TopTabs';
import { useAccount } from '../../hooks/contexts';
import { partIn } from '../../stores/writes/races';

export function MyRacesScreen() {
  const { userId } = useAccount();
  const [whose, setWhose] = useState<'all' | 'mine'>('all');
  return (
    <Screen title={t('common.tabs.MyRaces')} onBack={null}>
      <TopTabs titles={{ all: t('races.all'), mine: t('races.mine') }} value={whose} onChange={setWhose} />
      <RaceList
        key={whose}
        shows={(race) => whose === 'all' || race.ownerId === userId || Boolean(partIn(race, userId))}
      />
    </Screen>
  );
}
