import { z } from 'zod';
import { Me, Units } from './accounts';
import type { Endpoints } from './endpoint';
import { Nothing, ZoneName } from './fields';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

export const Email = z.string().trim().toLowerCase().max(254).check(z.email());

/** The digits of a code, however it was typed or pasted. */
export const codeDigits = (typed: string) => typed.normalize('NFKC').replace(/\D/g, '');

export const CodeRequest = z.object({ email: Email });

export const CodeProof = CodeRequest.extend({ code: z.string().max(100).overwrite(codeDigits).length(CODE_DIGITS) });
export type CodeProof = z.infer<typeof CodeProof>;

/** The zone and units are the device's, and are used for a new account only. */
export const SignIn = CodeProof.extend({ timeZone: ZoneName.default('UTC').catch('UTC'), units: Units.default('km') });
export type SignIn = z.infer<typeof SignIn>;

export const Credentials = z.object({ token: z.string(), user: Me });
export type Credentials = z.infer<typeof Credentials>;

export const signInRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a sign-in code',
    open: true,
    body: CodeRequest,
    answer: Nothing,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade the code for a session token',
    open: true,
    body: SignIn,
    answer: Credentials,
  },
  signOut: { method: 'DELETE', path: '/auth/session', summary: 'End this sign-in', answer: Nothing },
} as const satisfies Endpoints;
