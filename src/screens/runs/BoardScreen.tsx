import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Blank, Button, FloatingButton, List, Section, Unloaded } from '../../components/common';
import { CrewTabScreen } from '../../components/crews/CrewTabScreen';
import { InviteNudge } from '../../components/crews/InviteNudge';
import { CancelledNotice } from '../../components/runs/CancelledNotice';
import { NextRunCard } from '../../components/runs/NextRunCard';
import { RunCard } from '../../components/runs/RunCard';
import { useCrew } from '../../hooks/contexts';
import { useBoard } from '../../hooks/runs';
import { useNow } from '../../hooks/useNow';
import { useWrites } from '../../hooks/useWrites';
import type { ShownRun } from '../../stores/writes/runs';
import { space } from '../../theme';
import { weekOf } from '../../utils/runLabels';

export function BoardScreen() {
  const navigation = useNavigation();
  const crew = useCrew();
  const { runs, notices, query } = useBoard();
  const now = useNow();
  const posted = useWrites('run', (write) => write.kind === 'run.create').at(-1);
  const post = () => navigation.navigate('RunForm', { crewId: crew.id });

  const top = (
    <>
      <InviteNudge />
      {notices.map((run) => (
        <CancelledNotice key={run.id} run={run} />
      ))}
    </>
  );

  function renderRun({ item: run, index }: { item: ShownRun; index: number }) {
    const above = runs[index - 1];
    if (!above) return <NextRunCard run={run} />;
    const week = weekOf(run.startsAt, crew.timeZone, now);
    return (
      <View style={styles.later}>
        {(index === 1 || week !== weekOf(above.startsAt, crew.timeZone, now)) && (
          <View style={styles.heading}>
            <Section title={t(`runs.${week}`)} />
          </View>
        )}
        <RunCard run={run} />
      </View>
    );
  }

  return (
    <CrewTabScreen>
      {runs.length > 0 && (
        <List
          query={query}
          data={runs}
          savedAt={runs.findIndex((run) => run.id === posted?.runId)}
          renderItem={renderRun}
          keyExtractor={(run) => run.id}
          getItemType={(_, index) => (index === 0 ? 'next' : 'later')}
          ListHeaderComponent={top}
        />
      )}
      {runs.length === 0 && query.isPending && <Unloaded shape="cards" failure={query.failureReason} />}
      {runs.length === 0 && !query.isPending ? (
        <>
          <View style={styles.top}>{top}</View>
          <Blank icon="calendar-outline" text={t('runs.empty')}>
            <Button icon="add" title={t('runs.new')} onPress={post} />
          </Blank>
        </>
      ) : (
        <FloatingButton label={t('runs.new')} onPress={post} />
      )}
    </CrewTabScreen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingTop: space.xs },
  later: { paddingTop: space.md },
  heading: { paddingTop: space.sm, paddingBottom: space.md },
});
