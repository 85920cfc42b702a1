import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { useCrew } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import type { ShownRun } from '../../stores/writes/runs';
import { space } from '../../theme';
import { countdownLabel } from '../../utils/runLabels';
import { Badge, Card, Stack, Tap, Txt } from '../common';
import { Replies } from './Replies';
import { RunFacts } from './RunFacts';
import { RunStanding } from './RunStanding';
import { SpotLine } from './SpotLine';
import { ThreadCount } from './ThreadCount';

export const NextRunCard = memo(function NextRunCard({ run }: { run: ShownRun }) {
  const navigation = useNavigation();
  const countdown = countdownLabel(run.startsAt, useCrew().timeZone, useNow());
  return (
    <Card tinted role="article" aria-label={run.title} style={{ gap: space.xs }}>
      <Stack row spread>
        <Txt kind="section" tone="accentText" role="heading">
          {t(`runs.next.${run.activity}`)}
        </Txt>
        <Badge text={countdown} />
      </Stack>
      <View>
        <Tap
          style={{ gap: space.xs }}
          onPress={() => navigation.navigate('Run', { crewId: run.crewId, runId: run.id })}
        >
          <RunFacts run={run} />
          <ThreadCount count={run.threadCount} />
        </Tap>
        <SpotLine spot={run.spot} lines={2} />
      </View>
      <Replies run={run} tinted />
      <RunStanding run={run} />
    </Card>
  );
});
