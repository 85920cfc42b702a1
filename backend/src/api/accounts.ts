import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { readMe } from '../services/accounts/readMe';
import { updateMe } from '../services/accounts/updateMe';
import { registerDevice } from '../services/notifications/devices';
import { listMutes, mute, unmute } from '../services/notifications/mutes';
import type { Serve } from './serve';

export function serveAccounts(serve: Serve, ctx: Context) {
  serve(api.getMe, ({ userId }) => readMe(ctx, userId));
  serve(api.updateMe, ({ userId, body, once }) => once((ctx) => updateMe(ctx, userId, body)));
  serve(api.deleteMe, ({ userId, query }) => deleteAccount(ctx, userId, query.messages === 'erase'));
  serve(api.setPushToken, ({ sessionId, body }) =>
    registerDevice(ctx, sessionId, { token: body.pushToken, platform: body.platform }),
  );
  serve(api.listMutes, ({ userId }) => listMutes(ctx, userId));
  serve(api.mute, ({ userId, params, body, once }) => once((ctx) => mute(ctx, userId, params.id, body)));
  serve(api.unmute, ({ userId, params, once }) => once((ctx) => unmute(ctx, userId, params.id)));
}
