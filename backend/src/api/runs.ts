import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { addToDetails } from '../services/runs/addToDetails';
import { cancelRun } from '../services/runs/cancelRun';
import { createRun } from '../services/runs/createRun';
import { readBoard, readCancelled, readPastRuns, readRun } from '../services/runs/readRuns';
import { setRsvp } from '../services/runs/rsvp';
import { updateRun } from '../services/runs/updateRun';
import type { Serve } from './serve';

export function serveRuns(serve: Serve, ctx: Context) {
  serve(api.getBoard, ({ userId, params }) => readBoard(ctx, userId, params.id));
  serve(api.createRun, ({ userId, params, body }) => createRun(ctx, userId, params.id, body));
  serve(api.listCancelledRuns, ({ userId, params }) => readCancelled(ctx, userId, params.id));
  serve(api.listPastRuns, ({ userId, params, query }) => readPastRuns(ctx, userId, params.id, query.before));
  serve(api.getRun, ({ userId, params }) => readRun(ctx, userId, params.id));
  serve(api.updateRun, ({ userId, params, body, once }) => once((ctx) => updateRun(ctx, userId, params.id, body)));
  serve(api.cancelRun, ({ userId, params, body }) => cancelRun(ctx, userId, params.id, body));
  serve(api.setRsvp, ({ userId, params, body, once }) => once((ctx) => setRsvp(ctx, userId, params.id, body.status)));
  serve(api.addToDetails, ({ userId, params, body }) => addToDetails(ctx, userId, params.id, body.messageId));
}
