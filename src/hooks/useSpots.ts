import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { withSpotWrites } from '../stores/writes/spots';
import { compareNames } from '../utils/fold';
import { useAccount, useCrew } from './contexts';
import { useWrites } from './useWrites';

export function useSpots() {
  const { queries, userId } = useAccount();
  const crewId = useCrew().id;
  const query = useQuery(queries.spots(crewId));
  const writes = useWrites('spot', (write) => write.crewId === crewId);
  const spots = useMemo(
    () => [...withSpotWrites(query.data ?? [], writes, userId)].sort((a, b) => compareNames(a.name, b.name)),
    [query.data, writes, userId],
  );
  return { spots, query };
}
