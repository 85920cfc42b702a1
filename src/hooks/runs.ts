import { boardOrder, GOING, type Run, stateAt } from '@chatpace/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { statusIn } from '../stores/runEvents';
import { withRunWrites } from '../stores/writes/runs';
import { useAccount, useCrew } from './contexts';
import { useNow } from './useNow';
import { useWrites } from './useWrites';

/** The Board's runs in order, without waiting RSVPs, and the cancellations that this user is to be told of. */
export function useBoard() {
  const { queries, userId } = useAccount();
  const crewId = useCrew().id;
  const query = useQuery(queries.board(crewId));
  const upcoming = query.data;
  const cancelled = useQuery(queries.cancelled(crewId)).data;
  const writes = useWrites('run', (write) => write.crewId === crewId && write.kind !== 'run.rsvp');
  const now = useNow();

  const board = useMemo(() => {
    const fetched = new Map([...(upcoming ?? []), ...(cancelled ?? [])].map((run) => [run.id, run]));
    const all = withRunWrites([...fetched.values()], writes, userId);
    const wasGoing = (run: Run) => GOING.some((status) => status === statusIn(run, userId));
    return {
      runs: boardOrder(all, now),
      notices: all.filter((run) => run.state === 'cancelled' && Date.parse(run.startsAt) > now && wasGoing(run)),
    };
  }, [upcoming, cancelled, writes, userId, now]);
  return { ...board, query };
}

/** One of the crew's runs: the Board's copy if it has one, and otherwise fetched by itself. */
export function useRun(runId = '') {
  const { queries, cache, userId } = useAccount();
  const crewId = useCrew().id;
  const writes = useWrites('run', (write) => write.runId === runId);
  const board = useQuery({
    ...queries.board(crewId),
    select: useCallback((runs: Run[]) => runs.find((run) => run.id === runId), [runId]),
  });
  const query = useQuery({
    ...queries.run(crewId, runId),
    enabled: runId !== '' && !board.isPending && !board.data && !writes.some((write) => write.kind === 'run.create'),
  });
  const listedAsPast = () =>
    cache
      .peek(queries.pastRuns(crewId))
      ?.pages.flatMap((page) => page.runs)
      .find((run) => run.id === runId);
  const stored = board.data ?? query.data ?? listedAsPast();
  const now = useNow();

  const run = useMemo(() => {
    const [shown] = withRunWrites(stored ? [stored] : [], writes, userId);
    return shown && { ...shown, state: stateAt(shown, now) };
  }, [stored, writes, userId, now]);
  return { run, failure: board.failureReason ?? query.failureReason };
}
