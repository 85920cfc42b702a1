import type { RsvpStatus, Run } from '@chatpace/contract';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { statusIn } from '../stores/runEvents';
import { useAccount } from './contexts';
import { useOfferPush } from './pushes';

export function useRsvp(run: Run) {
  const { outbox, userId } = useAccount();
  const offerPush = useOfferPush();
  const own = statusIn(run, userId);

  function answer(status: RsvpStatus) {
    if (status === own) return;
    void outbox.add({ kind: 'run.rsvp', crewId: run.crewId, runId: run.id, status });
    void impactAsync(ImpactFeedbackStyle.Light);
    offerPush();
  }
  return [own, answer] as const;
}
