import type { MeChanges } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { queueJobs } from '../../core/jobs';
import { notFound } from '../../core/refusal';
import { requireUploader } from '../access/photos';
import { announce, announceToThoseWhoKnow } from '../announce';
import { planReminders } from '../notifications/planReminders';
import { toPerson } from '../people/readPeople';
import { erasePhotoJob } from '../photos/releasePhotos';
import { reviewStamps } from '../races/stamps';
import { toMe } from './readMe';

export function updateMe(outer: Context, userId: string, { deviceTimeZone, ...changes }: MeChanges) {
  return atomically(outer, async (ctx) => {
    const before = await ctx.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (changes.avatarId) await requireUploader(ctx, userId, changes.avatarId);
    const user = await ctx.db
      .updateTable('users')
      .set({ timeZone: (!before.timeZonePinned && deviceTimeZone) || before.timeZone, ...changes })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();

    if (user.timeZone !== before.timeZone) {
      await planReminders(ctx, { userId });
      await reviewStamps(ctx, userId);
    }
    const newAvatar = user.avatarId !== before.avatarId;
    if (newAvatar && before.avatarId) await queueJobs(ctx, erasePhotoJob, [{ photoId: before.avatarId }]);
    if (newAvatar || user.displayName !== before.displayName) {
      await announceToThoseWhoKnow(ctx, userId, { type: 'person.changed', person: toPerson(user) });
    }
    await announce(ctx, [userId], { type: 'me.changed' });
    return toMe(user);
  });
}
