import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { listConversations, openDm, readConversation } from '../services/chat/conversations';
import { searchGifs } from '../services/chat/gifs';
import { readChanges, readMessage, readPage } from '../services/chat/readMessages';
import type { Serve } from './serve';

export function serveChat(serve: Serve, ctx: Context) {
  serve(api.listConversations, ({ userId }) => listConversations(ctx, userId));
  serve(api.openDm, ({ userId, body }) => openDm(ctx, userId, body.userId));
  serve(api.getConversation, ({ userId, params }) => readConversation(ctx, userId, params.id));
  serve(api.listMessages, ({ userId, params, query }) => readPage(ctx, userId, params.id, query));
  serve(api.listPhotos, ({ userId, params, query }) =>
    readPage(ctx, userId, params.id, { ...query, photosOnly: true }),
  );
  serve(api.catchUp, ({ userId, params, query }) => readChanges(ctx, userId, params.id, query.after));
  serve(api.getMessage, ({ userId, params }) => readMessage(ctx, userId, params.id));
  serve(api.searchGifs, ({ query }) => searchGifs(query.q));
}
