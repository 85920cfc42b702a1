import {
  api,
  type NewRace,
  type Race,
  type RaceChanges,
  type RaceParticipant,
  type StatusChange,
} from '@chatpace/contract';
import { failedWith } from '../../services/failure';
import type { Call } from '../../services/http';
import type { Handling, Queued } from '../../services/outbox';
import { changing, including, without } from '../../utils/lists';
import type { AccountParts } from '../accountParts';

export type RaceWrite = { raceId: string } & (
  | { kind: 'race.create'; race: NewRace }
  | { kind: 'race.update'; changes: RaceChanges }
  | { kind: 'race.status'; change: StatusChange }
  | { kind: 'race.join' }
  | { kind: 'race.leave' }
  | { kind: 'race.delete' }
);

/** Resolves to the race as it now stands, or to null if it is gone. */
async function send(call: Call, write: RaceWrite) {
  const params = { id: write.raceId };
  switch (write.kind) {
    case 'race.create':
      return call(api.createRace, { body: { ...write.race, ...params } });
    case 'race.update':
      return call(api.updateRace, { params, body: write.changes });
    case 'race.status':
      return call(api.setRaceStatus, { params, body: write.change });
    case 'race.join':
      return call(api.joinRace, { params });
    case 'race.leave':
      return call(api.leaveRace, { params });
    case 'race.delete':
      await call(api.deleteRace, { params }).catch((error: unknown) => {
        if (!failedWith(error, 'not_found')) throw error;
      });
      return null;
  }
}

export const handleRace = ({ call, cache, queries, warn }: AccountParts, write: RaceWrite): Handling<RaceWrite> => ({
  lane: `race:${write.raceId}`,
  // A status is refused only when its race is gone, and then there is nothing to retry.
  onRefused: ['race.status', 'race.join', 'race.leave'].includes(write.kind) ? warn : undefined,
  async send() {
    const race = await send(call, write);
    cache.settle(queries.races, (races) => (race ? including(races, race) : without(races, write.raceId)));
  },
});

export interface ShownRace extends Race {
  waiting?: boolean;
}

export const partIn = (race: Race, userId: string) =>
  race.participants.find((participant) => participant.userId === userId);

function withWrite(race: Race, write: RaceWrite, userId: string): Race {
  const others = race.participants.filter((participant) => participant.userId !== userId);
  const taking = (part: Omit<RaceParticipant, 'userId'>) => ({
    ...race,
    participants: [...others, { ...part, userId }],
  });
  const own = partIn(race, userId);
  switch (write.kind) {
    case 'race.update':
      return { ...race, ...write.changes };
    case 'race.status':
      return taking({
        finishSeconds: write.change.status === 'finished' ? (own?.finishSeconds ?? null) : null,
        ...write.change,
      });
    case 'race.join':
      return own ? race : taking({ status: 'running', finishSeconds: null });
    case 'race.leave':
      return { ...race, participants: others };
    default:
      return race;
  }
}

/** Races as they will be once these writes are through. The owner's stamp is foreseen by the server's rule, with their `today`. */
export function withRaceWrites(races: ShownRace[], entries: Queued<RaceWrite>[], userId: string, today: string) {
  return entries.reduce<ShownRace[]>((shown, entry) => {
    const id = entry.raceId;
    if (entry.refusal) return shown;
    if (entry.kind === 'race.delete') return without(shown, id);
    if (entry.kind === 'race.create' && !shown.some((race) => race.id === id)) {
      const participants = [{ userId, status: entry.race.status, finishSeconds: null }];
      shown = [...shown, { ...entry.race, id, ownerId: userId, stamped: false, participants }];
    }
    return changing(shown, id, (before) => {
      const race = withWrite(before, entry, userId);
      const earned = partIn(race, userId)?.status === 'finished' && race.date <= today;
      return { ...race, stamped: race.ownerId === userId ? earned : race.stamped, waiting: true };
    });
  }, races);
}
