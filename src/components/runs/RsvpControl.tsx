import { RsvpStatus } from '@chatpace/contract';
import { t } from 'i18next';
import { useRsvp } from '../../hooks/useRsvp';
import type { ShownRun } from '../../stores/writes/runs';
import type { Tone } from '../../theme';
import { Segments } from '../common';

export const RSVP_LOOKS = {
  in: { icon: 'checkmark', fill: 'accent', ink: 'ink' },
  considering: { icon: 'help', fill: 'gold', ink: 'ink' },
  out: { icon: 'close', fill: 'text', ink: 'ground' },
} as const;

export function RsvpControl({ run, track }: { run: ShownRun; track?: Tone }) {
  const [own, answer] = useRsvp(run);
  const waiting = run.rsvpWaiting && ({ icon: 'time-outline', label: t('common.waiting') } as const);
  const segments = RsvpStatus.options.map((value) => ({
    value,
    title: t(`runs.rsvp.${value}`),
    chosen: { ...RSVP_LOOKS[value], ...waiting },
  }));
  return (
    <Segments
      label={t('runs.rsvpFor', { title: run.title })}
      segments={segments}
      value={own}
      onChange={answer}
      track={track}
    />
  );
}
