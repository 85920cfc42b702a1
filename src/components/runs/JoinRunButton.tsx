import { RsvpStatus } from '@chatpace/contract';
import { t } from 'i18next';
import { useRsvp } from '../../hooks/useRsvp';
import type { ShownRun } from '../../stores/writes/runs';
import { Button, showMenu } from '../common';
import { RSVP_LOOKS } from './RsvpControl';

/** One tap joins. After that it shows the user's answer, and lets them change it. */
export function JoinRunButton({ run }: { run: ShownRun }) {
  const [own, answer] = useRsvp(run);
  if (!own) return <Button height="small" title={t('runs.join')} onPress={() => answer('in')} />;

  const choices = RsvpStatus.options.map((status) => ({
    title: t(`runs.rsvp.${status}`),
    choice: { role: 'radio', on: status === own } as const,
    onPress: () => answer(status),
  }));
  const icon = run.rsvpWaiting ? 'time-outline' : RSVP_LOOKS[own].icon;
  return (
    <Button
      look="grey"
      height="small"
      icon={icon}
      title={t(`runs.own.${own}`)}
      onPress={() => showMenu(run.title, choices)}
    />
  );
}
