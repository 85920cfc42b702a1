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

export const isIn = <A extends Area>(area: A, write: Write): write is WriteIn<A> => write.kind.startsWith(`${area}.`);

export function handlingOf(parts: AccountParts, write: Write): Handling<Write> {
  if (isIn('chat', write)) return handleChat(parts, write);
  if (isIn('run', write)) return handleRun(parts, write);
  if (isIn('race', write)) return handleRace(parts, write);
  if (isIn('spot', write)) return handleSpot(parts, write);
  return handleProfile(parts, write);
}
