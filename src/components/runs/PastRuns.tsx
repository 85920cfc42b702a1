import { useInfiniteQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { useAccount, useCrew } from '../../hooks/contexts';
import { space } from '../../theme';
import { Blank, Card, List, Unloaded } from '../common';
import { AvatarStack } from '../people/AvatarStack';
import { idsWith } from './Attendees';
import { RunStanding } from './RunStanding';
import { RunSummary } from './RunSummary';

export function PastRuns() {
  // Time alone makes a run past, up to a minute before any event says so.
  const query = useInfiniteQuery({ ...useAccount().queries.pastRuns(useCrew().id), staleTime: 0 });
  const runs = query.data?.pages.flatMap((page) => page.runs);
  if (!runs) return <Unloaded shape="rows" failure={query.failureReason} />;
  if (runs.length === 0)
    return <Blank icon="time-outline" text={t('runs.noPastRuns')} note={t('runs.noPastRunsNote')} />;

  return (
    <List
      query={query}
      data={runs}
      keyExtractor={(run) => run.id}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item: run }) => {
        const went = idsWith(run, 'in');
        return (
          <Card role="article" aria-label={run.title} style={styles.card}>
            <RunSummary run={run} />

            {run.state === 'cancelled' ? (
              <RunStanding run={run} />
            ) : (
              <AvatarStack userIds={went} caption={t('runs.countWent', { count: went.length })} />
            )}
          </Card>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.md } });
