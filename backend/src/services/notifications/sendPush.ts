import type { Context } from '../../core/context';

const SENDER_TIMEOUT_MS = 10_000;

export interface Push {
  title: string;
  body: string;
  /** Ids, from which the app finds the screen to open. */
  data: Record<string, string>;
}

/**
 * Sends them all at once, and resolves to those that failed. A sender that hangs counts as failed, so that it can't
 * hold the workers.
 */
export async function sendPushes<T extends { userId: string; push: Push }>(ctx: Context, deliveries: T[]) {
  const sent = deliveries.map(() => false);
  let fault: unknown = new Error('The push sender did not answer');
  const sends = deliveries.map(async ({ userId, push }, at) => {
    try {
      await ctx.push?.send(userId, push.title, push.body, push.data);
      sent[at] = true;
    } catch (error) {
      fault = error;
    }
  });

  let timer: NodeJS.Timeout | undefined;
  await Promise.race([Promise.all(sends), new Promise((resolve) => (timer = setTimeout(resolve, SENDER_TIMEOUT_MS)))]);
  clearTimeout(timer);
  return { failed: deliveries.filter((_, at) => !sent[at]), fault };
}

export async function sendPush(ctx: Context, userId: string, push: Push) {
  const { failed, fault } = await sendPushes(ctx, [{ userId, push }]);
  if (failed.length > 0) throw fault;
}
