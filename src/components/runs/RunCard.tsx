import { memo } from 'react';
import type { ShownRun } from '../../stores/writes/runs';
import { space } from '../../theme';
import { Card } from '../common';
import { Replies } from './Replies';
import { RunStanding } from './RunStanding';
import { RunSummary } from './RunSummary';

export const RunCard = memo(function RunCard({ run }: { run: ShownRun }) {
  return (
    <Card role="article" aria-label={run.title} style={{ gap: space.xs }}>
      <RunSummary run={run} />
      <Replies run={run} />
      <RunStanding run={run} />
    </Card>
  );
});
