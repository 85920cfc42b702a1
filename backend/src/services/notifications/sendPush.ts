import type { Context } from '../../core/context';

const SENDER_TIMEOUT_MS = 10_000;

export interface Push {
  title: string;
  body: string;
  /** Ids, from which the app finds the screen to open. */
  data: Record<string, string>;
}

/** A sender that hangs counts as failed, so that it can't hold the workers. */
export function sendPush({ push }: Context, userId: string, { title, body, data }: Push) {
  let timer: NodeJS.Timeout;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The push sender did not answer')), SENDER_TIMEOUT_MS);
    Promise.resolve(push?.send(userId, title, body, data)).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
