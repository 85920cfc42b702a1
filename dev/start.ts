import { once } from 'node:events';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import getPort, { portNumbers } from 'get-port';
import { diskStorage } from '../backend/src/core/diskStorage';
import { publicPageFetcher } from '../backend/src/core/pageFetcher';
import { readSettings } from '../backend/src/core/settings';
import { smtpMailer } from '../backend/src/core/smtpMailer';
import { createServer } from '../backend/src/server';
import { runExpo } from './expo';
import { fillDemo } from './server/demo';
import { openDevDatabase } from './server/devDatabase';
import { registerDevRoutes } from './server/devRoutes';
import { openMailbox } from './server/mailbox';
import { openPushLog } from './server/pushLog';

const portFrom = async (usual: number) => String(await getPort({ port: portNumbers(usual, usual + 50) }));

async function startBackend() {
  const database = await openDevDatabase();
  const mailbox = await openMailbox();
  const PORT = process.env.PORT || (await portFrom(4000));
  const serverUrl = `http://127.0.0.1:${PORT}`;
  const usual = {
    PUBLIC_URL: serverUrl,
    MAIL_FROM: 'Chatpace <hello@demo.test>',
    // Outside the clone, as the database is, so that another clone finds the photos that it names.
    MEDIA_DIR: join(homedir(), '.cache', 'chatpace', 'media'),
    LOG_LEVEL: 'warn',
  };
  const settings = readSettings({ ...usual, ...process.env, PORT, DATABASE_URL: database.url, SMTP_URL: mailbox.url });

  const parts = {
    settings,
    clock: { now: () => new Date() },
    mail: smtpMailer(settings),
    storage: await diskStorage(settings.MEDIA_DIR),
    fetchPage: publicPageFetcher(),
    push: null,
  };
  const server = await createServer(parts, (app, ctx) => registerDevRoutes(app, ctx, mailbox, database.isDemo));
  if (database.isDemo) {
    const log = await openPushLog(server.ctx.db);
    server.ctx.push ??= log;
    await fillDemo(server.ctx);
  } else {
    console.warn(
      'This database was not empty when dev first used it, so it gets no demo crew, test logins or push log.',
    );
  }
  await server.listen();
  await server.work();
  return { serverUrl, stop: () => Promise.all([server.stop(), mailbox.close()]) };
}

/** Resolves once the app's bundle is built, so that the address opens at once. */
async function warmUp(appUrl: string): Promise<void> {
  const [page] = await Promise.allSettled([fetch(appUrl).then((answer) => answer.text())]);
  const bundle = page.status === 'fulfilled' && /<script src="([^"]+)"/.exec(page.value)?.[1];
  if (!bundle) return setTimeout(300).then(() => warmUp(appUrl));
  await (await fetch(appUrl + bundle.replaceAll('&amp;', '&'))).arrayBuffer();
}

async function main() {
  const backend = await startBackend();
  const port = await portFrom(8081);
  const metro = runExpo('start', ['--web', '--localhost', '--port', port], {
    EXPO_PUBLIC_SERVER_URL: backend.serverUrl,
  });
  for (const ending of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(ending, () => metro.kill());

  const appUrl = `http://localhost:${port}`;
  void warmUp(appUrl).then(() => console.log(`Open ${appUrl}`), console.error);
  const [code] = await once(metro, 'exit');
  await backend.stop();
  process.exit(metro.killed ? 0 : code);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
