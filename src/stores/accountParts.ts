import type { StoreApi } from 'zustand/vanilla';
import type { PhotoFiles } from '../device/device';
import type { ServerCache } from '../services/cache';
import type { Call } from '../services/http';
import type { Queries } from '../services/queries';
import type { LiveSocket } from '../services/socket';
import type { Draft } from '../utils/draft';
import type { Liveness } from './liveness';
import type { Timelines } from './timelines';

/** What this phone remembers for one user, and the server does not. */
export interface Memory {
  lastCrewId: string | null;
  /** The spot of the last run posted, by crew. */
  lastSpotIds: Record<string, string | null>;
  /** By conversation. */
  drafts: Record<string, Draft | undefined>;
  /** Races last seen without a stamp. Theirs lands when it comes, where an old one is simply there. */
  unstampedRaceIds: string[];
  askedForPush: boolean;
}

/** What writes and event handlers work on. */
export interface AccountParts {
  userId: string;
  call: Call;
  socket: LiveSocket;
  queries: Queries;
  cache: ServerCache;
  timelines: Timelines;
  liveness: Liveness;
  memory: StoreApi<Memory>;
  photoFiles: PhotoFiles;
  /** Tells the user of something that went wrong out of their sight. */
  warn: (text: string) => void;
}
