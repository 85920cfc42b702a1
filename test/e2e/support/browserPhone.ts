import { registerDevRoutes } from '../../../dev/server/devRoutes';
import { openPushLog } from '../../../dev/server/pushLog';
import { openFlakyLink } from '../../support/flakyLink';
import { startWorld } from '../../support/world';

/** A world that a browser can call. Its pushes also go to the dev log, and so show as banners. */
export async function startBrowserWorld(options = {}) {
  const world = await startWorld({
    ...options,
    prepare: (app, ctx) => registerDevRoutes(app, ctx, { mails: [] }, true),
  });
  const senders = [world.ctx.push, await openPushLog(world.db)];
  world.ctx.push = { send: (...push) => Promise.all(senders.map((sender) => sender.send(...push))) };
  return world;
}

/** The app in a phone-sized page, signed in as `person` or else new. `page.link` is its connection to the server. */
export async function openBrowserPhone({ browser, appUrl, world }, person, { query = '', ...settings } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 800 },
    timezoneId: person?.user.timeZone ?? 'UTC',
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...settings,
  });
  const page = Object.assign(await context.newPage(), { link: await openFlakyLink(world.url), errors: [] });
  page.on('pageerror', (error) => page.errors.push(error.stack));
  page.on('close', () => page.link.close());

  if (person) {
    await page.addInitScript(
      (credentials) => {
        if (sessionStorage.length === 0) sessionStorage.setItem('credentials', credentials);
      },
      JSON.stringify({ token: person.token, user: person.user }),
    );
  }
  await page.goto(`${appUrl}/?bare&server=${page.link.url}&${query}`);
  return page;
}
