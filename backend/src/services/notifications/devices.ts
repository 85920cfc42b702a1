import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { atomically, type Context } from '../../core/context';
import type { MakePushSender, PushDevice } from '../../core/push';

async function forgetDevice({ db }: Context, token: string) {
  await db
    .updateTable('sessions')
    .set({ pushToken: null, pushPlatform: null })
    .where('pushToken', '=', token)
    .execute();
}

/** A device belongs to its newest sign-in, so a phone that changed hands gets nothing of its last user's. */
export function registerDevice(outer: Context, sessionId: string, { token, platform }: PushDevice) {
  return atomically(outer, async (ctx) => {
    await forgetDevice(ctx, token);
    await ctx.db
      .updateTable('sessions')
      .set({ pushToken: token, pushPlatform: platform })
      .where('id', '=', sessionId)
      .execute();
  });
}

const devicesOf = ({ db }: Context, userId: string) =>
  db
    .selectFrom('sessions')
    .select(['pushToken as token', 'pushPlatform as platform'])
    .where('userId', '=', userId)
    .where('pushToken', 'is not', null)
    .$narrowType<PushDevice>()
    .execute();

/** Makes the operator's sender, and hands it the device tokens. */
export async function loadPushSender(ctx: Context, modulePath: string) {
  const { default: make } = (await import(pathToFileURL(resolve(modulePath)).href)) as { default: MakePushSender };
  const sender = await make({
    devicesOf: (userId) => devicesOf(ctx, userId),
    forgetDevice: (token) => forgetDevice(ctx, token),
    log: ctx.log,
  });
  if (typeof sender.send !== 'function') throw new Error('its default export must return an object with send()');
  return sender;
}
