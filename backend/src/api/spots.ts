import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { createSpot, listSpots, removeSpot, updateSpot } from '../services/spots';
import type { Serve } from './serve';

export function serveSpots(serve: Serve, ctx: Context) {
  serve(api.listSpots, ({ userId, params }) => listSpots(ctx, userId, params.id));
  serve(api.createSpot, ({ userId, params, body }) => createSpot(ctx, userId, params.id, body));
  serve(api.updateSpot, ({ userId, params, body, once }) => once((ctx) => updateSpot(ctx, userId, params.id, body)));
  serve(api.removeSpot, ({ userId, params }) => removeSpot(ctx, userId, params.id));
}
