import { atomically, type Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { memberIdsOf, requireOwner } from '../access/crews';
import { announce } from '../announce';
import { releasePhotos } from '../photos/releasePhotos';
import { readCrew } from './readCrews';

const alike = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

export function deleteCrew(outer: Context, userId: string, crewId: string, typedName: string) {
  return atomically(outer, async (ctx) => {
    await requireOwner(ctx, userId, crewId);
    if (alike.compare(typedName, (await readCrew(ctx, userId, crewId)).name) !== 0) throw new Refusal('name_mismatch');

    const photos = await ctx.db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'conversationId')
      .select('mediaUrl')
      .where((eb) => eb.and({ crewId, kind: 'photo' }))
      .execute();
    await releasePhotos(ctx, photos);
    await announce(ctx, await memberIdsOf(ctx, [crewId]), { type: 'crew.gone', crewId });
    await ctx.db.deleteFrom('crews').where('id', '=', crewId).execute();
  });
}
