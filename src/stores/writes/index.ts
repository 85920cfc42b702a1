import { WRITE_KEY_HEADER } from '@chatpace/contract';
import { failedWith } from '../../services/failure';
import type { Call } from '../../services/http';
import type { Handling, Queued } from '../../services/outbox';
import type { AccountParts } from '../accountParts';
import { type ChatWrite, handleChat } from './chat';
import { handleProfile, type ProfileWrite } from './profile';
import { handleRace, type RaceWrite } from './races';
import { handleRun, type RunWrite } from './runs';
import { handleSpot, type SpotWrite } from './spots';

/** These shapes are stored on phones. Changing one needs a new format version in the outbox. */
export type Write = ChatWrite | RunWrite | RaceWrite | SpotWrite | ProfileWrite;
export type Entry<W extends Write = Write> = Queued<W>;

export type Area = 'chat' | 'run' | 'race' | 'spot' | 'profile';
export type WriteIn<A extends Area> = Extract<Write, { kind: `${A}.${string}` }>;

/** The changes that the user knows they made. */
export const countUnsent = (writes: Write[]) => writes.filter(({ kind }) => kind !== 'chat.read').length;

export const isIn = <A extends Area>(area: A, write: Write): write is WriteIn<A> => write.kind.startsWith(`${area}.`);

function handleByArea(parts: AccountParts, write: Write, key: string): Handling<Write> {
  if (isIn('chat', write)) return handleChat(parts, write, key);
  if (isIn('run', write)) return handleRun(parts, write);
  if (isIn('race', write)) return handleRace(parts, write);
  if (isIn('spot', write)) return handleSpot(parts, write);
  return handleProfile(parts, write);
}

/** Every copy of a write carries its entry's id as its key, and the server applies only the first. */
export function handlingOf(parts: AccountParts, entry: Entry): Handling<Write> {
  const key = entry.entryId;
  const call: Call = (endpoint, input, config) =>
    parts.call(endpoint, input, { ...config, headers: { ...config?.headers, [WRITE_KEY_HEADER]: key } });
  const handling = handleByArea({ ...parts, call }, entry, key);
  return {
    ...handling,
    send: () =>
      handling.send().catch((error: unknown) => {
        if (!failedWith(error, 'already_done')) throw error;
        // With a socket, its event or the fetch on connecting brings what the first copy did.
        if (parts.liveness.store.getState().connection !== 'online') parts.cache.refresh();
      }),
  };
}
