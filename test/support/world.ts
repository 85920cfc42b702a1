import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@chatpace/contract';
import { runOnce } from 'graphile-worker';
import { diskStorage } from '../../backend/src/core/diskStorage';
import { readSettings } from '../../backend/src/core/settings';
import { smtpMailer } from '../../backend/src/core/smtpMailer';
import { createServer } from '../../backend/src/server';
import { startSession } from '../../backend/src/services/accounts/sessions';
import { gatherUnpushed } from '../../backend/src/services/notifications/pushMessages';
import { tick } from '../../backend/src/tasks/tick';
import { workerOptions } from '../../backend/src/tasks/worker';
import { openMailbox } from '../../dev/server/mailbox';
import { createScratchDatabase } from '../../dev/server/postgres';
import { callerOf } from './caller';
import { openSocket } from './rawSocket';

/** Runs at the real pace, from wherever a test puts it. */
function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (ms) => (offset += ms),
    set: (moment) => (offset = new Date(moment).getTime() - Date.now()),
    /** The ISO moment this long from now. */
    in: (ms) => new Date(Date.now() + offset + ms).toISOString(),
  };
}

/**
 * The real server on loopback, with a database, a mailbox and a photo folder of its own.
 * Jobs run only on `runJobs()` or `tick()`, unless the test calls `server.work()`.
 */
export async function startWorld({ env = {}, parts = {}, prepare = undefined } = {}) {
  const [database, mailbox, mediaDir] = await Promise.all([
    createScratchDatabase(),
    openMailbox(),
    mkdtemp(join(tmpdir(), 'chatpace-media-')),
  ]);
  const fullEnv = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Chatpace <hello@chatpace.test>',
    PUBLIC_URL: 'https://chatpace.test',
    PORT: '0',
    MEDIA_DIR: mediaDir,
    LOG_LEVEL: 'error',
    ...env,
  };
  const settings = readSettings(fullEnv);
  const clock = movableClock();
  const pushes = [];
  const allParts = {
    settings,
    clock,
    fetchPage: () => Promise.reject(new Error('Tests have no web')),
    mail: smtpMailer(settings),
    storage: await diskStorage(mediaDir),
    push: { send: async (userId, title, body, data) => void pushes.push({ userId, title, body, data }) },
    ...parts,
  };

  const servers = [];
  /** One more server on the same database. */
  async function addServer() {
    const server = await createServer(allParts, prepare);
    servers.push(server);
    return { server, url: await server.listen() };
  }
  const { server, url } = await addServer();
  async function runJobs() {
    await gatherUnpushed(server.ctx);
    await runOnce(workerOptions(server.ctx, server.pool));
  }

  return {
    url,
    env: fullEnv,
    server,
    ctx: server.ctx,
    db: server.ctx.db,
    clock,
    mailbox,
    pushes,
    mediaDir,
    visitor: callerOf(url),
    addServer,
    runJobs,
    async tick() {
      await tick(server.ctx);
      await runJobs();
    },
    /** Someone signed in and named. The same `email` again is the same person on a second device. */
    async person(displayName, { timeZone = 'UTC', units = 'km', email = `${randomUUID()}@chatpace.test` } = {}) {
      const { token, user } = await startSession(server.ctx, { email, timeZone, units });
      await server.ctx.db.updateTable('users').set({ displayName }).where('id', '=', user.id).execute();
      let socket;
      const connect = (serverUrl = url) => openSocket(serverUrl, token);
      const say = async (...message) => (await (socket ??= connect())).say(...message);
      return {
        id: user.id,
        email,
        displayName,
        token,
        user: { ...user, displayName },
        connect,
        say,
        ...callerOf(url, token),
      };
    },
    /** A crew, as its owner sees it, that the members joined by invite. */
    async crew(owner, members = [], fields = {}) {
      const crew = await owner.call(api.createCrew, { body: { name: 'Dawn Patrol', ...fields } });
      for (const member of members) await member.call(api.joinCrew, { body: { inviteCode: crew.inviteCode } });
      return crew;
    },
    async stop() {
      await Promise.all([...servers.map((each) => each.stop()), mailbox.close()]);
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
    },
  };
}
