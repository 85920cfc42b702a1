import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { deleteCrew } from '../services/crews/deleteCrew';
import { joinCrew } from '../services/crews/joinCrew';
import { listCrews, listMembers, readCrew } from '../services/crews/readCrews';
import { liftRemoval, listRemovals, removeMember } from '../services/crews/removeMember';
import { createCrew, renewInvite, updateCrew } from '../services/crews/saveCrew';
import { checkSlug } from '../services/crews/slugs';
import type { Serve } from './serve';

export function serveCrews(serve: Serve, ctx: Context) {
  serve(api.listCrews, ({ userId }) => listCrews(ctx, userId));
  serve(api.createCrew, ({ userId, body }) => createCrew(ctx, userId, body));
  serve(api.joinCrew, ({ userId, body }) => joinCrew(ctx, userId, body));
  serve(api.getCrew, ({ userId, params }) => readCrew(ctx, userId, params.id));
  serve(api.updateCrew, ({ userId, params, body }) => updateCrew(ctx, userId, params.id, body));
  serve(api.deleteCrew, ({ userId, params, query }) => deleteCrew(ctx, userId, params.id, query.name));
  serve(api.checkSlug, ({ userId, params, query }) => checkSlug(ctx, userId, params.id, query.slug));
  serve(api.renewInvite, ({ userId, params }) => renewInvite(ctx, userId, params.id));
  serve(api.listMembers, ({ userId, params }) => listMembers(ctx, userId, params.id));
  serve(api.removeMember, ({ userId, params }) => removeMember(ctx, userId, params.id, params.userId));
  serve(api.listRemovals, ({ userId, params }) => listRemovals(ctx, userId, params.id));
  serve(api.liftRemoval, ({ userId, params }) => liftRemoval(ctx, userId, params.id, params.userId));
}
