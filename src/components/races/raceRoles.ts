import type { Race, RaceStatus } from '@chatpace/contract';

/** Only runners are counted as taking part. */
export const RUNNING_STATUSES: RaceStatus[] = ['registered', 'running', 'finished', 'dnf'];
export const SUPPORTING_STATUSES: RaceStatus[] = ['crewing', 'pacing'];

export const thoseWho = (race: Race, statuses: RaceStatus[]) =>
  race.participants.filter(({ status }) => statuses.includes(status));
