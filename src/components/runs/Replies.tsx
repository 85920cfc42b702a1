import { useAccount } from '../../hooks/contexts';
import { useWrites } from '../../hooks/useWrites';
import { type ShownRun, withRunWrites } from '../../stores/writes/runs';
import { Attendees } from './Attendees';
import { RsvpControl } from './RsvpControl';

/** A Board card's answers. The user's waiting one is added here, so that a tap draws nothing else again. */
export function Replies({ run, tinted }: { run: ShownRun; tinted?: true }) {
  const waiting = useWrites('run', ({ kind, runId }) => kind === 'run.rsvp' && runId === run.id);
  const [shown = run] = withRunWrites([run], waiting, useAccount().userId);
  return (
    <>
      <Attendees run={shown} on={tinted && 'tint'} />
      <RsvpControl run={shown} track={tinted && 'card'} />
    </>
  );
}
