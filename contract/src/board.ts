import { type RsvpStatus, RUN_LASTS_MS, type RunState } from './runs';

interface Scheduled {
  id: string;
  state: RunState;
  startsAt: string | Date;
}

const startOf = (run: Scheduled) => new Date(run.startsAt).getTime();

/** Those who are told of a run's changes, reminded of it, and pushed its thread. */
export const GOING: readonly RsvpStatus[] = ['in', 'considering'];

/** A run's state at this moment, whether or not the job has recorded it yet. */
export const stateAt = (run: Scheduled, now: number): RunState =>
  run.state === 'upcoming' && startOf(run) + RUN_LASTS_MS <= now ? 'past' : run.state;

/** The upcoming runs, soonest first. */
export const boardOrder = <T extends Scheduled>(runs: T[], now: number) =>
  runs
    .filter((run) => stateAt(run, now) === 'upcoming')
    .sort((a, b) => startOf(a) - startOf(b) || (a.id < b.id ? -1 : 1));

/** What "Add to details" makes of the details. */
export const withAddedLine = (details: string, name: string, text: string) =>
  `${details}\n\n— ${name}: ${text}`.trimStart();
