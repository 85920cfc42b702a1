import { api, ById, LIMITS } from '@chatpace/contract';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { requirePhotoViewer } from '../services/access/photos';
import { storePhoto } from '../services/photos/storePhoto';
import { requireCaller, type Serve } from './serve';

async function readUpload(request: FastifyRequest) {
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw error;
    request.log.debug({ err: error }, 'an upload was malformed');
  }
  throw new Refusal('not_an_image');
}

export async function servePhotos(serve: Serve, ctx: Context, app: FastifyInstance) {
  await app.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 5 } });
  serve(api.uploadPhoto, ({ userId, params, request }) =>
    storePhoto(ctx, userId, params.id, () => readUpload(request)),
  );

  const schema = { summary: 'A photo, as JPEG', params: ById };
  app.get<{ Params: { id: string } }>(
    api.uploadPhoto.path,
    { schema, onRequest: requireCaller(ctx) },
    async ({ caller, params }, reply) => {
      await requirePhotoViewer(ctx, caller?.userId ?? '', params.id);
      // The answer depends on who asks, so no shared cache may keep it, nor give it to another token.
      const headers = {
        'content-type': 'image/jpeg',
        'cache-control': 'private, max-age=86400',
        vary: 'authorization',
      };
      const photo = await ctx.storage.open(params.id);
      return reply.headers(headers).send(photo);
    },
  );
}
