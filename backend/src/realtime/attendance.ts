import type { Context } from '../core/context';
import { dropPresence, holdPresence } from '../services/chat/presence';
import type { Hub } from './hub';

const RENEW_MS = 30_000;

/** Keeps the database's presence rows in line with who has a socket on this process. */
export function keepAttendance(ctx: Context, hub: Hub) {
  const turns = new Map<string, Promise<void>>();
  const warn = (error: unknown) => ctx.log.warn({ err: error }, 'presence could not be recorded');
  const timer = setInterval(() => void holdPresence(ctx, hub.processId, hub.userIds()).catch(warn), RENEW_MS);

  return {
    /** One user's comings and goings are recorded in order. */
    record(userId: string) {
      const turn = Promise.resolve(turns.get(userId))
        .then(() =>
          hub.countOf(userId) > 0
            ? holdPresence(ctx, hub.processId, [userId])
            : dropPresence(ctx, hub.processId, userId),
        )
        .catch(warn)
        .finally(() => turns.get(userId) === turn && turns.delete(userId));
      turns.set(userId, turn);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(turns.values());
    },
  };
}
