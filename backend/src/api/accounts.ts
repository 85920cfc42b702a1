import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { readMe } from '../services/accounts/readMe';
import type { Serve } from './serve';

export function serveAccounts(serve: Serve, ctx: Context) {
  serve(api.getMe, ({ userId }) => readMe(ctx, userId));
}
