import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { listBlocks, setBlock } from '../services/people/blocks';
import { listPeople, readAcquaintance } from '../services/people/readPeople';
import { fileReport } from '../services/people/reports';
import type { Serve } from './serve';

export function servePeople(serve: Serve, ctx: Context) {
  serve(api.listPeople, ({ userId }) => listPeople(ctx, userId));
  serve(api.getPerson, ({ userId, params }) => readAcquaintance(ctx, userId, params.id));
  serve(api.listBlocks, ({ userId }) => listBlocks(ctx, userId));
  serve(api.block, ({ userId, params, once }) => once((ctx) => setBlock(ctx, userId, params.id, true)));
  serve(api.unblock, ({ userId, params, once }) => once((ctx) => setBlock(ctx, userId, params.id, false)));
  serve(api.report, ({ userId, body }) => fileReport(ctx, userId, body));
}
