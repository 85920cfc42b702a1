import type { CodeProof } from '@chatpace/contract';
import { sql } from 'kysely';
import { atomically, type Context } from '../../core/context';
import { queueJobs } from '../../core/jobs';
import { notFound } from '../../core/refusal';
import { idsOfThoseWhoKnow } from '../access/people';
import { announce, closeSocketsOf } from '../announce';
import { forgetSender } from '../chat/forgetSender';
import { deleteCrew } from '../crews/deleteCrew';
import { listCrews } from '../crews/readCrews';
import { removeMember } from '../crews/removeMember';
import { updateCrew } from '../crews/saveCrew';
import { erasePhotoJob, releasePhotos } from '../photos/releasePhotos';
import { spendCode } from './codes';

async function leaveEveryCrew(ctx: Context, userId: string) {
  // Held before they are counted, so that nobody joins a crew that is about to go.
  await ctx.db.selectFrom('crews').select('id').where('ownerId', '=', userId).orderBy('id').forNoKeyUpdate().execute();
  for (const crew of await listCrews(ctx, userId)) {
    if (crew.memberCount === 1) await deleteCrew(ctx, userId, crew.id, crew.name);
    else await removeMember(ctx, userId, crew.id, userId);
  }
  for (const table of ['runs', 'spots'] as const) {
    const createdBy = sql<string>`(select owner_id from crews where crews.id = crew_id)`;
    await ctx.db.updateTable(table).set({ createdBy }).where('createdBy', '=', userId).execute();
  }
}

/** Direct messages whose other side is already gone would have no reader left. */
async function dropLastSides(ctx: Context, userId: string) {
  const unread = ctx.db
    .selectFrom('dmSides')
    .select('conversationId')
    .where('userId', '=', userId)
    .where('peerId', 'is', null);
  await releasePhotos(
    ctx,
    await ctx.db
      .selectFrom('messages')
      .select('mediaUrl')
      .where('kind', '=', 'photo')
      .where('conversationId', 'in', unread)
      .execute(),
  );
  await ctx.db.deleteFrom('conversations').where('id', 'in', unread).execute();
}

/** Refused while the user owns a crew that has other members. */
export function deleteAccount(outer: Context, userId: string, eraseMessages: boolean) {
  return atomically(outer, async (ctx) => {
    const { db } = ctx;
    const { email, avatarId } = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    const sessions = await db.selectFrom('sessions').select('id').where('userId', '=', userId).execute();
    await closeSocketsOf(
      ctx,
      sessions.map((session) => session.id),
    );

    await leaveEveryCrew(ctx, userId);
    await dropLastSides(ctx, userId);
    await forgetSender(ctx, userId, eraseMessages);
    await announce(ctx, await idsOfThoseWhoKnow(ctx, userId), { type: 'person.gone', userId });

    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
    if (avatarId) await queueJobs(ctx, erasePhotoJob, [{ photoId: avatarId }]);
  });
}

/**
 * For someone without the app, who proves the account by an emailed code. With `handOver`, each crew that they own
 * passes to its longest-standing other member.
 */
export async function deleteAccountByCode(
  outer: Context,
  proof: CodeProof,
  { erase, handOver }: { erase: boolean; handOver: boolean },
) {
  await spendCode(outer, proof);
  await atomically(outer, async (ctx) => {
    const { id } = await ctx.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', proof.email)
      .executeTakeFirstOrThrow(notFound);
    const heirs = ctx.db
      .selectFrom('memberships')
      .innerJoin('crews', 'crews.id', 'crewId')
      .distinctOn('crewId')
      .select(['crewId', 'userId'])
      .where('ownerId', '=', id)
      .where('userId', '<>', id)
      .orderBy('crewId')
      .orderBy('joinedAt');
    if (handOver)
      for (const heir of await heirs.execute()) await updateCrew(ctx, id, heir.crewId, { ownerId: heir.userId });
    await deleteAccount(ctx, id, erase);
  });
}
