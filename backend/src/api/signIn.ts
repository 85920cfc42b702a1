import { api } from '@chatpace/contract';
import type { Context } from '../core/context';
import { sendCode } from '../services/accounts/codes';
import { signIn, signOut } from '../services/accounts/sessions';
import type { Serve } from './serve';

export function serveSignIn(serve: Serve, ctx: Context) {
  serve(api.requestCode, ({ body, request }) => sendCode(ctx, body.email, request.ip));
  serve(api.verifyCode, ({ body }) => signIn(ctx, body));
  serve(api.signOut, ({ sessionId }) => signOut(ctx, sessionId));
}
