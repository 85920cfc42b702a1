import type { Units } from '@chatpace/contract';

/** What each of the three cards prints. */
export interface PaperCardProps {
  raceId: string;
  name: string;
  /** Ready to print. */
  day: string;
  place: string;
  distanceKm: number | null;
  units: Units;
  /** The card then leaves room for the stamp. */
  stamped: boolean;
}
