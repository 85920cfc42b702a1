import { DAY_MS, LIMITS, MINUTE_MS, type Photo, photoPath } from '@chatpace/contract';
import sharp from 'sharp';
import { atomically, type Context } from '../../core/context';
import { queueJobs } from '../../core/jobs';
import { Refusal } from '../../core/refusal';
import { requireUploader } from '../access/photos';
import { throttle } from '../throttle';
import { erasePhotoJob } from './releasePhotos';

const UPLOADS = { max: 60, perMs: MINUTE_MS };
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

function notAnImage(): never {
  throw new Refusal('not_an_image');
}

/** An upright JPEG within the size limit. Encoding it anew leaves all metadata behind, its location too. */
async function reencode(bytes: Buffer) {
  const { format, width, height } = await Promise.resolve()
    .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
    .catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > LIMITS.photoPixels) throw new Refusal('too_large');

  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(notAnImage);
}

/** The same id again changes nothing. A photo that nothing holds after a day is erased. */
export async function storePhoto(
  outer: Context,
  userId: string,
  id: string,
  read: () => Promise<Buffer>,
): Promise<Photo> {
  await throttle(outer, `upload:${userId}`, UPLOADS);
  const { data, info } = await reencode(await read());

  return atomically(outer, async (ctx) => {
    const added = await ctx.db
      .insertInto('photos')
      .values({ id, uploadedBy: userId, width: info.width, height: info.height, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added) {
      await queueJobs(ctx, erasePhotoJob, [{ photoId: id }], DAY_MS);
      // Before the commit, so that no row is ever without its file.
      await ctx.storage.save(id, data);
    }
    return { id, url: photoPath(id), ...(await requireUploader(ctx, userId, id)) };
  });
}
