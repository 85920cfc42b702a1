import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import type { ServerEvent } from '@chatpace/contract';
import type { WebSocket } from 'ws';
import type { Caller } from '../services/accounts/sessions';

/** A reader this far behind is dropped. It catches up when it reconnects. */
const BACKLOG_BYTES = 4 * 1024 * 1024;
const AS_TEXT = { binary: false };

/** One WebSocket, and the TCP connection under it. */
export interface Wire {
  socket: WebSocket;
  tcp: Socket;
}

export type Link = Wire & Caller;

const corked: Socket[] = [];

function uncorkAll() {
  for (const tcp of corked.splice(0)) tcp.uncork();
}

/** Everything sent to one socket in one tick leaves in one write. */
function write({ socket, tcp }: Wire, frame: Buffer) {
  if (!tcp.writableCorked) {
    if (socket.bufferedAmount > BACKLOG_BYTES) return socket.terminate();
    tcp.cork();
    if (corked.push(tcp) === 1) setImmediate(uncorkAll);
  }
  socket.send(frame, AS_TEXT);
}

const encode = (event: ServerEvent) => Buffer.from(JSON.stringify(event));

export const tell = (wire: Wire, event: ServerEvent) => write(wire, encode(event));

/** This process's signed-in sockets, by user. It has no rooms: each event comes with its recipients. */
export class Hub {
  readonly processId = randomUUID();
  /** The messages that this process is writing, until it has delivered them. */
  writing = Promise.resolve();
  private readonly links = new Map<string, Set<Link>>();

  userIds = () => [...this.links.keys()];

  countOf = (userId: string) => this.links.get(userId)?.size ?? 0;

  add(link: Link) {
    this.links.set(link.userId, (this.links.get(link.userId) ?? new Set<Link>()).add(link));
  }

  remove(link: Link) {
    this.links.get(link.userId)?.delete(link);
    if (this.countOf(link.userId) === 0) this.links.delete(link.userId);
  }

  deliver(userIds: string[], event: ServerEvent) {
    let frame: Buffer | undefined;
    for (const userId of userIds) {
      for (const link of this.links.get(userId) ?? []) write(link, (frame ??= encode(event)));
    }
  }

  close(code: number, reason: string, which: (link: Link) => boolean = () => true) {
    for (const links of this.links.values()) {
      for (const link of links) if (which(link)) link.socket.close(code, reason);
    }
  }

  /** For when events may have been missed: every app reconnects and catches up. */
  resync() {
    this.close(1012, 'Reconnect to catch up');
  }
}
