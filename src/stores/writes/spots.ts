import { api, type NewSpot, type Spot, type SpotChanges } from '@chatpace/contract';
import type { Handling, Queued } from '../../services/outbox';
import { changing, including, without } from '../../utils/lists';
import type { AccountParts } from '../accountParts';

export type SpotWrite = { crewId: string; spotId: string } & (
  { kind: 'spot.create'; spot: NewSpot } | { kind: 'spot.update'; changes: SpotChanges } | { kind: 'spot.remove' }
);

export const handleSpot = ({ call, cache, queries }: AccountParts, write: SpotWrite): Handling<SpotWrite> => ({
  lane: `spot:${write.spotId}`,
  async send() {
    const { crewId, spotId: id } = write;
    if (write.kind === 'spot.remove') {
      await call(api.removeSpot, { params: { id } });
      return cache.settle(queries.spots(crewId), (spots) => without(spots, id));
    }
    const spot = await (write.kind === 'spot.create'
      ? call(api.createSpot, { params: { id: crewId }, body: { ...write.spot, id } })
      : call(api.updateSpot, { params: { id }, body: write.changes }));
    cache.settle(queries.spots(crewId), (spots) => including(spots, spot));
  },
});

export interface ShownSpot extends Spot {
  waiting?: boolean;
}

export function withSpotWrites(spots: ShownSpot[], entries: Queued<SpotWrite>[], userId: string) {
  return entries.reduce<ShownSpot[]>((shown, entry) => {
    const { crewId, spotId: id } = entry;
    if (entry.refusal) return shown;
    if (entry.kind === 'spot.remove') return without(shown, id);
    if (entry.kind === 'spot.update')
      return changing(shown, id, (spot) => ({ ...spot, ...entry.changes, waiting: true }));
    return including(shown, { ...entry.spot, id, crewId, createdBy: userId, waiting: true });
  }, spots);
}
