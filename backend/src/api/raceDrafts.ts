import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { draftRace } from '../services/raceDraft/draftRace';
import type { Serve } from './serve';

export function serveRaceDrafts(serve: Serve, ctx: Context) {
  serve(api.draftRace, ({ userId, body }) => draftRace(ctx, userId, body));
}
