import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES, type CodeProof, DAY_MS, HOUR_MS, MINUTE_MS } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { Refusal } from '../../core/refusal';
import { type Allowance, throttle } from '../throttle';

const TRIES_PER_CODE = 5;
const CODES_PER_EMAIL: Allowance[] = [
  { max: 5, perMs: CODE_MINUTES * MINUTE_MS },
  { max: 20, perMs: DAY_MS },
];

const hashOf = ({ email, code }: CodeProof) => sha256(`${email}:${code}`);

/** Mails a new code, which replaces any earlier one. */
export async function sendCode(ctx: Context, email: string, ip: string) {
  await throttle(ctx, `code-from:${ip}`, { max: ctx.settings.SIGN_INS_PER_HOUR, perMs: HOUR_MS });
  for (const allowance of CODES_PER_EMAIL) await throttle(ctx, `code-to:${email}`, allowance);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: hashOf({ email, code }),
    tries: 0,
    expiresAt: new Date(ctx.clock.now().getTime() + CODE_MINUTES * MINUTE_MS),
  };
  await ctx.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();

  try {
    await ctx.mail.send({
      to: email,
      subject: `${code} is your Chatpace code`,
      text: `Your Chatpace code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, ignore this email.\n`,
    });
  } catch (error) {
    ctx.log.error({ err: error }, 'a sign-in code could not be mailed');
    throw new Refusal('mail_failed');
  }
}

/** Uses up the code, or one of its tries. Call it outside any transaction, so that a wrong try stays counted. */
export async function spendCode({ db, clock }: Context, proof: CodeProof) {
  await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', proof.email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', clock.now())
    .returning('tries')
    .executeTakeFirstOrThrow(() => new Refusal('code_expired'));

  await db
    .deleteFrom('signInCodes')
    .where('email', '=', proof.email)
    .where('codeHash', '=', hashOf(proof))
    .returning('email')
    .executeTakeFirstOrThrow(() => new Refusal('wrong_code'));
}

export async function sweepCodes({ db, clock }: Context) {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
}
