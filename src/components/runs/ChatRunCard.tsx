import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { useRun } from '../../hooks/runs';
import { isPassing } from '../../services/failure';
import { size, space } from '../../theme';
import { Badge, Card, Fact, Stack } from '../common';
import { AvatarStack } from '../people/AvatarStack';
import { idsWith } from './Attendees';
import { JoinRunButton } from './JoinRunButton';
import { RunStanding } from './RunStanding';
import { RunSummary } from './RunSummary';

const USUAL_HEIGHT = 133;

/** A run as it stands now, in the place where it was posted. */
export function ChatRunCard({ runId }: { runId: string }) {
  const { run, failure } = useRun(runId);
  if (!run) {
    const text = failure ? t(isPassing(failure) ? 'common.loadFailed' : 'runs.gone') : t('common.loading');
    return (
      <Card style={styles.unloaded}>
        <Fact icon="calendar-outline" text={text} />
      </Card>
    );
  }

  const going = idsWith(run, 'in');
  const considering = run.state === 'upcoming' ? idsWith(run, 'considering').length : 0;
  return (
    <Card role="article" aria-label={run.title} style={styles.card}>
      <RunSummary run={run} />
      {run.state !== 'cancelled' && (
        <Stack row wrap spread style={styles.foot}>
          <AvatarStack
            userIds={going}
            arriving={run.rsvpWaiting}
            caption={
              t('runs.countIn', { count: going.length }) +
              (considering > 0 ? `\n${t('runs.countConsidering', { count: considering })}` : '')
            }
          />
          {run.state === 'past' ? <Badge quiet text={t('runs.past')} /> : <JoinRunButton run={run} />}
        </Stack>
      )}
      <RunStanding run={run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  foot: { minHeight: size.touch, alignContent: 'center' },
  unloaded: { height: USUAL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
