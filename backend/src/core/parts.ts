import type { Readable } from 'node:stream';
import type { FastifyBaseLogger } from 'fastify';
import type { PageFetcher } from './pageFetcher';
import type { PushSender } from './push';
import type { Settings } from './settings';

export type Log = FastifyBaseLogger;

export interface Clock {
  now(): Date;
}

/** Mail is plain text, so what users typed can never become markup. */
export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface PhotoStorage {
  save(id: string, bytes: Buffer): Promise<void>;
  open(id: string): Promise<Readable>;
  remove(id: string): Promise<void>;
}

/** What an entry point hands to the server. */
export interface ServerParts {
  settings: Settings;
  clock: Clock;
  mail: Mailer;
  storage: PhotoStorage;
  fetchPage: PageFetcher;
  /** With none here and none named by `PUSH_SENDER_MODULE`, push is off. */
  push: PushSender | null;
}
