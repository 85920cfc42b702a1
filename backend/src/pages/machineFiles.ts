import { crewPagePath } from '@chatpace/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import { listPublicSlugs } from '../services/crews/publicCrews';

/** What search engines, iOS and Android read. */
export function registerMachineFiles(app: FastifyInstance, ctx: Context) {
  const { PUBLIC_URL, APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = ctx.settings;

  app.get('/robots.txt', () => `User-agent: *\nAllow: /\nSitemap: ${PUBLIC_URL}/sitemap.xml\n`);

  app.get('/sitemap.xml', async (_request, reply) => {
    const paths = ['/', ...(await listPublicSlugs(ctx)).map(({ slug }) => crewPagePath(slug))];
    const urls = paths.map((path) => `<url><loc>${PUBLIC_URL}${path}</loc></url>`).join('\n');
    reply.type('application/xml').header('cache-control', 'no-store');
    return `<?xml version="1.0" encoding="UTF-8"?>\n<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n${urls}\n</urlset>\n`;
  });

  const components = ['/i/*', '/c/*/join', '/r/*'].map((path) => ({ '/': path }));
  app.get('/.well-known/apple-app-site-association', () => ({
    applinks: { details: APPLE_TEAM_ID ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] : [] },
  }));

  const target = { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_SHA256 };
  app.get('/.well-known/assetlinks.json', () =>
    ANDROID_CERT_SHA256 ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [],
  );
}
