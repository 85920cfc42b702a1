import { memo } from 'react';
import type { ShownRun } from '../../stores/writes/runs';
import { space } from '../../theme';
import { Card } from '../common';
import { Attendees } from './Attendees';
import { RsvpControl } from './RsvpControl';
import { RunStanding } from './RunStanding';
import { RunSummary } from './RunSummary';

export const RunCard = memo(function RunCard({ run }: { run: ShownRun }) {
  return (
    <Card role="article" aria-label={run.title} style={{ gap: space.xs }}>
      <RunSummary run={run} />
      <Attendees run={run} />
      <RsvpControl run={run} />
      <RunStanding run={run} />
    </Card>
  );
});
