import { randomBytes } from 'node:crypto';
import type { Credentials, SignIn } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { Refusal } from '../../core/refusal';
import { closeSocketsOf } from '../announce';
import { spendCode } from './codes';
import { toMe } from './readMe';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Starts a sign-in for an email that has been proven, and makes its account the first time. */
export function startSession(outer: Context, { email, timeZone, units }: Omit<SignIn, 'code'>): Promise<Credentials> {
  return atomically(outer, async ({ db, clock }) => {
    const createdAt = clock.now();
    const user = await db
      .insertInto('users')
      .values({ email, timeZone, units, createdAt })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const token = randomBytes(32).toString('base64url');
    await db
      .insertInto('sessions')
      .values({ userId: user.id, tokenHash: sha256(token), createdAt })
      .execute();
    return { token, user: toMe(user) };
  });
}

export async function signIn(ctx: Context, request: SignIn) {
  await spendCode(ctx, request);
  return startSession(ctx, request);
}

export function authenticate({ db }: Context, token: string): Promise<Caller> {
  return db
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirstOrThrow(() => new Refusal('signed_out'));
}

export function signOut(outer: Context, sessionId: string) {
  return atomically(outer, async (ctx) => {
    await ctx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await closeSocketsOf(ctx, [sessionId]);
  });
}
