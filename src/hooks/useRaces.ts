import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { withRaceWrites } from '../stores/writes/races';
import { useAccount, useMe } from './contexts';
import { useToday } from './useNow';
import { useWrites } from './useWrites';

export function useRaces() {
  const { queries, userId } = useAccount();
  const query = useQuery(queries.races);
  const writes = useWrites('race');
  const today = useToday(useMe().timeZone);
  const races = useMemo(
    () => withRaceWrites(query.data ?? [], writes, userId, today),
    [query.data, writes, userId, today],
  );
  return { races, query, today };
}

export function useRace(raceId: string | null | undefined) {
  const { races, query } = useRaces();
  return { race: races.find((race) => race.id === raceId), query };
}
