import { CodeProof, CodeRequest, type ProblemCode } from '@chatpace/contract';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../core/context';
import { toRefusal } from '../core/toRefusal';
import { sendCode } from '../services/accounts/codes';
import { deleteAccountByCode } from '../services/accounts/deleteAccount';
import { type Html, html } from './html';
import { notice, type Page, sendPage } from './layout';

const PATH = '/delete-account';

const Posted = z
  .object({ email: z.string(), code: z.string(), erase: z.string(), handOver: z.string() })
  .partial()
  .catch({});
type Posted = z.infer<typeof Posted>;

const TEXTS: Partial<Record<ProblemCode, string>> = {
  not_found: 'No account has that email address.',
  transfer_first:
    'You own a crew that has other members. Pick its next owner in the app, or get a new code and tick the box that passes it on.',
};

const step = (fields: Html, error?: string): Page => ({
  title: 'Delete your account',
  path: PATH,
  body: html`<h1>Delete your account</h1>
    <p>
      This removes your profile, memberships, RSVPs, reactions and races, and any crew of which you are the only member.
      Your messages stay under “Deleted user”. It can’t be undone.
    </p>
    <form method="post">${error && html`<p class="error" role="alert">${error}</p>`} ${fields}</form>`,
});

const emailFields = ({ email }: Posted) =>
  html`<label>Email <input name="email" type="email" autocomplete="email" value="${email}" required /></label>
    <button class="button">Email me a code</button>`;

const tickBox = (name: keyof Posted, posted: Posted, text: string) =>
  html`<label class="tick"><input type="checkbox" name="${name}" ${posted[name] && 'checked'} />${text}</label>`;

const codeFields = (posted: Posted) =>
  html`<input type="hidden" name="email" value="${posted.email}" />
    <label
      >Code sent to ${posted.email} <input name="code" inputmode="numeric" autocomplete="one-time-code" required
    /></label>
    ${tickBox('erase', posted, 'Erase the text and photos of my messages too')}
    ${tickBox('handOver', posted, 'Pass any crew that I own to its longest-standing member')}
    <button class="button">Delete my account</button>`;

async function answer(ctx: Context, posted: Posted, ip: string): Promise<Page> {
  try {
    if (posted.code === undefined) {
      await sendCode(ctx, CodeRequest.parse(posted).email, ip);
      return step(codeFields(posted));
    }
    await deleteAccountByCode(ctx, CodeProof.parse(posted), {
      erase: Boolean(posted.erase),
      handOver: Boolean(posted.handOver),
    });
    return notice(200, 'Your account is deleted', 'You are signed out everywhere.');
  } catch (error) {
    const { status, problem } = toRefusal(error, ctx.log);
    const codeStillWorks = posted.code !== undefined && (problem.code === 'wrong_code' || problem.code === 'invalid');
    return {
      ...step(codeStillWorks ? codeFields(posted) : emailFields(posted), TEXTS[problem.code] ?? problem.message),
      status,
    };
  }
}

export async function registerAccountDeletion(app: FastifyInstance, ctx: Context) {
  await app.register(formBody);
  app.get(PATH, (_request, reply) => sendPage(reply, ctx.settings, step(emailFields({}))));
  app.post(PATH, async (request, reply) =>
    sendPage(reply, ctx.settings, await answer(ctx, Posted.parse(request.body), request.ip)),
  );
}
