import { type Me, photoPath } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Row } from '../../db/connect';

export function toMe({ avatarId, createdAt, ...user }: Row<'users'>): Me {
  return { ...user, avatarUrl: avatarId && photoPath(avatarId), createdAt: createdAt.toISOString() };
}

export async function readMe({ db }: Context, userId: string) {
  const query = db.selectFrom('users').selectAll().where('id', '=', userId);
  return toMe(await query.executeTakeFirstOrThrow(() => new Refusal('signed_out')));
}
