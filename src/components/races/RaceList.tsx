import type { Race } from '@chatpace/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useRaces } from '../../hooks/useRaces';
import { useWrites } from '../../hooks/useWrites';
import { space } from '../../theme';
import { Blank, Button, FloatingButton, List, Section, Unloaded } from '../common';
import { RaceCard } from './RaceCard';

interface Props {
  shows: (race: Race) => boolean;
  /** The crew that a new race starts out shared with. */
  crewId?: string;
}

/** Races under Coming up, soonest first, and under Done, latest first. */
export function RaceList({ shows, crewId }: Props) {
  const navigation = useNavigation();
  const { races, query, today } = useRaces();
  const saved = useWrites(
    'race',
    (write) => write.kind === 'race.create' || (write.kind === 'race.status' && write.change.status === 'finished'),
  ).at(-1);
  const add = () => navigation.navigate('AddRace', { crewId });

  const byDate = races.filter(shows).sort((a, b) => a.date.localeCompare(b.date));
  const isDone = (race: Race) => race.stamped || race.date < today;
  const under = (heading: string, some: Race[]) => (some.length > 0 ? [heading, ...some] : []);
  const rows = [
    ...under(
      t('races.comingUp'),
      byDate.filter((race) => !isDone(race)),
    ),
    ...under(t('races.done'), byDate.filter(isDone).reverse()),
  ];

  if (rows.length === 0 && query.isPending) return <Unloaded shape="cards" failure={query.failureReason} />;
  if (rows.length === 0) {
    return (
      <Blank icon="ribbon-outline" text={t('races.empty')} note={t('races.emptyNote')}>
        <Button icon="add" title={t('races.add')} onPress={add} />
      </Blank>
    );
  }
  return (
    <>
      <List
        query={query}
        data={rows}
        savedAt={rows.findIndex((row) => typeof row !== 'string' && row.id === saved?.raceId)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => (typeof row === 'string' ? 'heading' : row.kind)}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {typeof item === 'string' ? <Section title={item} /> : <RaceCard race={item} />}
          </View>
        )}
      />
      <FloatingButton label={t('races.add')} onPress={add} />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.xs, paddingBottom: space.md } });
