import type { Message } from '@chatpace/contract';
import type { Context } from '../core/context';
import { isDatabaseFault } from '../db/faults';
import { type Unwritten, writeMessages } from '../services/chat/writeMessages';
import type { Hub } from './hub';

const MESSAGES_PER_STATEMENT = 500;

interface Waiting {
  message: Unwritten;
  resolve: (written: Message | undefined) => void;
  reject: (error: unknown) => void;
}

/** Sends that arrive while one statement is under way go together in the next. */
export function createSendQueue(ctx: Context, hub: Hub) {
  const waiting: Waiting[] = [];
  let draining = false;

  async function flush(batch: Waiting[]) {
    try {
      const outcomes = await writeMessages(
        ctx,
        batch.map(({ message }) => message),
        hub.processId,
      );
      batch.forEach(({ resolve }, at) => {
        const written = outcomes[at];
        if (written) hub.deliver(written.readers, { type: 'message.new', message: written.message });
        resolve(written?.message);
      });
    } catch (error) {
      const rolledBack = isDatabaseFault(error, 'deadlock') || isDatabaseFault(error, 'missingRow');
      if (rolledBack && batch.length > 1) {
        for (const one of batch) await flush([one]);
        return;
      }
      // The connection may have ended after the commit, with the messages stored but not delivered here.
      if (!rolledBack) hub.resync();
      for (const { reject } of batch) reject(error);
    }
  }

  async function drain() {
    while (waiting.length > 0) await (hub.writing = flush(waiting.splice(0, MESSAGES_PER_STATEMENT)));
    draining = false;
  }

  return (message: Unwritten) =>
    new Promise<Message | undefined>((resolve, reject) => {
      waiting.push({ message, resolve, reject });
      if (!draining) setImmediate(() => void drain());
      draining = true;
    });
}
