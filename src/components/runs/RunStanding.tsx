import { t } from 'i18next';
import type { ShownRun } from '../../stores/writes/runs';
import { dotted } from '../../utils/dotted';
import { Fact } from '../common';

/** Says so if a run is cancelled, or has a change that is still waiting. */
export function RunStanding({ run }: { run: ShownRun }) {
  return (
    <>
      {run.state === 'cancelled' && (
        <Fact icon="close-circle" tone="error" text={dotted(t('runs.cancelled'), run.cancelReason)} />
      )}
      {run.waiting && <Fact icon="time-outline" text={t('common.notSeenYet')} />}
    </>
  );
}
