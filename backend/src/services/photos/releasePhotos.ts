import { photoPath } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { type Job, queueJobs } from '../../core/jobs';

/** Erases a photo unless a message or a profile holds it. */
export const erasePhotoJob: Job<{ photoId: string }> = {
  name: 'erasePhoto',
  maxAttempts: 25,
  run: (outer, { photoId }) =>
    atomically(outer, async ({ db, storage }) => {
      await db.selectFrom('photos').select('id').where('id', '=', photoId).forUpdate().execute();
      const holder = await db
        .selectFrom('messages')
        .select('id')
        .where((eb) => eb.and({ kind: 'photo', mediaUrl: photoPath(photoId) }))
        .unionAll(db.selectFrom('users').select('id').where('avatarId', '=', photoId))
        .executeTakeFirst();
      if (holder) return;
      await db.deleteFrom('photos').where('id', '=', photoId).execute();
      await storage.remove(photoId);
    }),
};

/** Call it in the transaction that takes these messages' photos from them. */
export function releasePhotos(ctx: Context, messages: { mediaUrl: string | null }[]) {
  const folder = photoPath('');
  const payloads = messages.flatMap(({ mediaUrl }) =>
    mediaUrl?.startsWith(folder) ? { photoId: mediaUrl.slice(folder.length) } : [],
  );
  return queueJobs(ctx, erasePhotoJob, payloads);
}
