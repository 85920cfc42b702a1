import { existsSync } from 'node:fs';
import { diskStorage } from './core/diskStorage';
import { publicPageFetcher } from './core/pageFetcher';
import { readSettings, SettingError, tryingSetting } from './core/settings';
import { smtpMailer } from './core/smtpMailer';
import { createServer } from './server';

if (existsSync('.env')) process.loadEnvFile();

try {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    clock: { now: () => new Date() },
    fetchPage: publicPageFetcher(),
    mail: smtpMailer(settings),
    storage: await tryingSetting('MEDIA_DIR', () => diskStorage(settings.MEDIA_DIR)),
    push: null,
  });
  const { log, push } = server.ctx;
  // The job queue leaves one unhandled when it can't record a job's outcome, as while the database is away.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'background work failed'));
  await server.work();
  await server.listen();
  if (!push) log.warn('push is off: PUSH_SENDER_MODULE is not set');

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => log.info('stopped'));
    });
  }
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  console.error(error.message);
  process.exit(1);
}
