import { execSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { api } from '@chatpace/contract';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { openMailbox } from '../../dev/server/mailbox';
import { createScratchDatabase, findPostgres, queryOnce } from '../../dev/server/postgres';
import { callerOf } from '../support/caller';
import { bareSocket, openSocket } from '../support/rawSocket';

/** Logs each push. One that ends in "…" lasts until the database is lost. */
const SENDER = `export default ({ devicesOf, log }) => ({
  async send(userId, title, body) {
    log.info({ devices: await devicesOf(userId) }, body);
    while (body.endsWith('…')) await devicesOf(userId);
  },
});`;

let database, mailbox, folder;

beforeAll(async () => {
  execSync('npm run build:server', { stdio: 'pipe' });
  [database, mailbox] = await Promise.all([createScratchDatabase(), openMailbox()]);
  folder = await mkdtemp(join(tmpdir(), 'chatpace-production-'));
  await writeFile(join(folder, 'sender.mjs'), SENDER);
  await writeFile(
    join(folder, '.env'),
    'MAIL_FROM="Chatpace <hello@chatpace.test>"\nMEDIA_DIR=media\nPORT=overruled\n',
  );
});
afterAll(() => Promise.all([database.drop(), mailbox.close(), rm(folder, { recursive: true })]));

function launch(settings = {}) {
  const env = { DATABASE_URL: database.url, SMTP_URL: mailbox.url, PUBLIC_URL: 'https://chatpace.test', PORT: '0' };
  const child = spawn(process.execPath, [resolve('backend/dist/main.js')], {
    cwd: folder,
    env: { PGPASSWORD: process.env.PGPASSWORD, ...env, ...settings },
  });
  const lines = [];
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', (line) => lines.push(line));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, lines, exited: once(child, 'close').then(([code]) => code) };
}

async function start(settings = {}) {
  const { child, lines, exited } = launch(settings);
  const log = () => lines.map((line) => JSON.parse(line));
  const logged = (text) => vi.waitUntil(() => log().find(({ msg }) => msg.includes(text)), 30_000);
  const url = (await logged('listening at')).msg.split(' ').at(-1);
  async function stop() {
    child.kill('SIGTERM');
    expect(await exited, lines.join('\n')).toBe(0);
    expect(log().at(-1).msg).toBe('stopped');
  }
  return { url, lines, logged, stop, ...callerOf(url) };
}

async function signIn(server) {
  const email = `${randomUUID()}@chatpace.test`;
  await server.call(api.requestCode, { body: { email } });
  const { token } = await server.call(api.verifyCode, { body: { email, code: mailbox.codeFor(email) } });
  return { email, token, connect: () => openSocket(server.url, token), ...callerOf(server.url, token) };
}

async function crewWithPush() {
  const server = await start({ PUSH_SENDER_MODULE: 'sender.mjs' });
  const [maya, jo] = await Promise.all([signIn(server), signIn(server)]);
  const crew = await maya.call(api.createCrew, { body: { name: 'Dawn Patrol' } });
  await jo.call(api.joinCrew, { body: { inviteCode: crew.inviteCode } });
  await jo.call(api.setPushToken, { body: { pushToken: 'jo-phone', platform: 'ios' } });
  return { server, say: async (text) => (await maya.connect()).say(crew.id, text) };
}

test('two processes migrate an empty database together, serve, say that push is off, and log no secret', async () => {
  const [first, second] = await Promise.all([start(), start()]);
  const maya = await signIn(first);
  const { inviteCode } = await maya.call(api.createCrew, { body: { name: 'Dawn Patrol' } });
  expect(await (await second.fetch(`/i/${inviteCode}`)).text()).toContain('Join Dawn Patrol');
  expect((await second.fetch('/gifs/coffee.gif', { method: 'HEAD' })).status).toBe(200);

  for (const server of [first, second]) {
    expect(await server.call(api.health)).toEqual({ status: 'ok', push: 'off' });
    await server.logged('push is off');
    await server.stop();
    for (const secret of [maya.email, maya.token, inviteCode]) expect(server.lines.join()).not.toContain(secret);
  }
});

test('the sender that PUSH_SENDER_MODULE names is given each push, and the devices', async () => {
  const { server, say } = await crewWithPush();
  expect((await server.call(api.health)).push).toBe('on');
  await say('Six sharp');
  expect((await server.logged('Six sharp')).devices).toEqual([{ token: 'jo-phone', platform: 'ios' }]);
  await server.stop();
});

test('SIGTERM stops it cleanly, whatever its clients have left open', async () => {
  const server = await start();
  const maya = await signIn(server);
  const [reading, stalled, silent] = [await maya.connect(), await maya.connect(), await bareSocket(server.url)];
  stalled.socket.pause();
  const upgrade = 'HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n';
  for (const sent of ['', 'GET /health HTTP/1.1\r\n', `GET /health ${upgrade}`, `GET /% ${upgrade}`]) {
    const client = connect({ host: '127.0.0.1', port: new URL(server.url).port, allowHalfOpen: true });
    onTestFinished(() => void client.destroy());
    await once(client, 'connect');
    client.write(sent);
  }
  await server.call(api.health);

  await server.stop();
  for (const { closed } of [reading, silent]) expect(await closed).not.toBe(1006);
  expect((await queryOnce(database.url, 'select from presence')).rowCount).toBe(0);
});

test('a missing or wrong setting stops it with one line that names the setting', async () => {
  const wrong = [
    ['DATABASE_URL', ''],
    ['DATABASE_URL', database.url.replace('_scratch_', '_missing_')],
    ['SMTP_URL', 'mail.chatpace.test'],
    ['PUBLIC_URL', 'https://chatpace.test/app'],
    ['MEDIA_DIR', 'sender.mjs/media'],
    ['PORT', new URL(mailbox.url).port],
    ['PUSH_SENDER_MODULE', 'missing.mjs'],
  ];
  for (const [name, value] of wrong) {
    const { exited, lines } = launch({ [name]: value });
    expect([await exited, lines]).toEqual([1, [expect.stringContaining(name)]]);
  }
});

test('it outlives the loss of its database mid-job, and sockets, jobs and the minute tick go on', async () => {
  const { server, say } = await crewWithPush();
  await say('Wait for it…');
  await server.logged('Wait for it');

  const [postgres, name] = [await findPostgres(), new URL(database.url).pathname.slice(1)];
  await queryOnce(postgres, `alter database ${name} allow_connections false`);
  await queryOnce(postgres, 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [name]);
  await server.logged('Failed task');
  expect((await server.attempt(api.health)).code).toBe('server_fault');
  await queryOnce(postgres, `alter database ${name} allow_connections true`);

  await expect.poll(() => say('Back again')).toBeDefined();
  await server.logged('Back again');
  await queryOnce(database.url, `insert into throttles values ('lapsed', 1, now() - interval '1 day')`);
  const unswept = async () =>
    (await queryOnce(database.url, `select from throttles where key_hash = 'lapsed'`)).rowCount;
  await expect.poll(unswept, { timeout: 135_000, interval: 500 }).toBe(0);
  await server.stop();
}, 180_000);
