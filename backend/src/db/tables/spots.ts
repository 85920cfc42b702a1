import type { Spot } from '@chatpace/contract';

export interface SpotTables {
  spots: Spot & { removedAt: Date | null };
}
