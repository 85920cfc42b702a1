import { t } from 'i18next';
import { useRace } from '../../hooks/useRaces';
import { RaceCard } from '../races/RaceCard';
import { useChatPlace } from './chatContext';
import { Placeholder } from './Placeholder';

/** In a crew's chat a race shows only while it is shared with that crew, even to its owner. */
export function ChatRaceCard({ raceId }: { raceId: string | null }) {
  const { crewId } = useChatPlace();
  const { race, query } = useRace(raceId);
  if (race && (!crewId || race.crewIds.includes(crewId))) return <RaceCard race={race} />;
  // A card can arrive a moment before its race does.
  const mayBeComing = query.isPending || (query.isFetching && query.failureCount === 0);
  return <Placeholder icon="ribbon-outline" text={t(mayBeComing ? 'common.loading' : 'chat.raceUnshared')} />;
}
