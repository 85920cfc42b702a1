import { photoPath } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { messagesSeenBy } from './conversations';
import { peopleKnownTo } from './people';

/** A photo is seen by those who may see its message, or who know the person whose avatar it is. */
export async function requirePhotoViewer({ db }: Context, userId: string, photoId: string) {
  const inMessage = messagesSeenBy(db, userId)
    .select('id')
    .where('kind', '=', 'photo')
    .where('mediaUrl', '=', photoPath(photoId));
  const asAvatar = peopleKnownTo(db, userId).where('avatarId', '=', photoId);
  if (!(await inMessage.executeTakeFirst())) await asAvatar.executeTakeFirstOrThrow(notFound);
}

/** Only its uploader can put a photo in a message or on a profile. */
export const requireUploader = ({ db }: Context, userId: string, photoId: string) =>
  db
    .selectFrom('photos')
    .select(['width', 'height'])
    .where('id', '=', photoId)
    .where('uploadedBy', '=', userId)
    .executeTakeFirstOrThrow(notFound);
