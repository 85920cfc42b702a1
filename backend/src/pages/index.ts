import type { FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import { toRefusal } from '../core/toRefusal';
import { readInvitation, readPublicCrew } from '../services/crews/publicCrews';
import { registerAccountDeletion } from './accountDeletion';
import { crewPage, noCrewPage } from './crewPage';
import { frontPage } from './frontPage';
import { deadInvitePage, invitePage, runPage } from './landingPages';
import { notice, type Page, sendPage } from './layout';
import { privacyPage, termsPage } from './legalPages';
import { registerMachineFiles } from './machineFiles';
import { type Phone, phoneOf } from './stores';

interface Visit {
  /** The path's one parameter. */
  key: string;
  phone: Phone;
  ip: string;
}

export async function registerPages(app: FastifyInstance, ctx: Context) {
  const { settings } = ctx;
  function page(path: string, build: (visit: Visit) => Page | Promise<Page>) {
    app.get<{ Params: Record<string, string> }>(path, async ({ params, headers, ip }, reply) => {
      const [key = ''] = Object.values(params);
      return sendPage(reply, settings, await build({ key, phone: phoneOf(headers['user-agent']), ip }));
    });
  }

  app.setErrorHandler((error, request, reply) => {
    const { status, message } = toRefusal(error, request.log);
    return sendPage(reply, settings, notice(status, 'That didn’t work', message));
  });

  page('/', ({ phone }) => frontPage(settings, phone));
  page('/privacy', () => privacyPage(settings));
  page('/terms', () => termsPage(settings));
  page('/r/:runId', ({ key, phone }) => runPage(settings, phone, key));
  page('/c/:slug', async ({ key }) => {
    const crew = await readPublicCrew(ctx, key);
    return crew ? crewPage(settings, crew) : noCrewPage;
  });
  page('/c/:slug/join', async ({ key, phone }) => {
    const crew = await readPublicCrew(ctx, key);
    return crew ? invitePage(settings, phone, crew.name, { slug: crew.slug }) : noCrewPage;
  });
  page('/i/:inviteCode', async ({ key, phone, ip }) => {
    const crew = await readInvitation(ctx, key, ip);
    return crew ? invitePage(settings, phone, crew.name, { inviteCode: crew.inviteCode }) : deadInvitePage;
  });

  registerMachineFiles(app, ctx);
  await registerAccountDeletion(app, ctx);
}
