import { api, MINUTE_MS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { callerOf } from '../support/caller';
import { sharedWorld } from '../support/sharedWorld';
import { startWorld } from '../support/world';

const world = sharedWorld();

const ask = (email) => world.visitor.attempt(api.requestCode, { body: { email } });
const verify = (email, code, rest) => world.visitor.attempt(api.verifyCode, { body: { email, code, ...rest } });
const another = (code) => (code === '000000' ? '000001' : '000000');
async function codeFor(email) {
  await ask(email);
  return world.mailbox.codeFor(email);
}

test('an emailed code makes an account, however the email and the code are typed', async () => {
  await ask('  Maya@Chatpace.TEST ');
  const code = world.mailbox.codeFor('maya@chatpace.test');
  const { body } = await verify('MAYA@chatpace.test', ` ${code.slice(0, 3)} ${code.slice(3)}`, {
    timeZone: 'Asia/Kolkata',
  });

  expect(body.user).toMatchObject({ email: 'maya@chatpace.test', displayName: null, timeZone: 'Asia/Kolkata' });
  expect(await callerOf(world.url, body.token).call(api.getMe)).toEqual(body.user);

  const again = await verify('maya@chatpace.test', await codeFor('maya@chatpace.test'));
  expect(again.body.user).toEqual(body.user);
});

test('a code works once, even when it is sent twice at once', async () => {
  const code = await codeFor('once@chatpace.test');
  const answers = await Promise.all([verify('once@chatpace.test', code), verify('once@chatpace.test', code)]);
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 400]);
});

test('a code allows five tries, however fast they come', async () => {
  const code = await codeFor('tries@chatpace.test');
  const answers = await Promise.all(Array.from({ length: 9 }, () => verify('tries@chatpace.test', another(code))));
  expect(answers.filter((answer) => answer.code === 'wrong_code')).toHaveLength(5);
  expect(await verify('tries@chatpace.test', code)).toMatchObject({ status: 400, code: 'code_expired' });
});

test('a code lasts ten minutes', async () => {
  const code = await codeFor('late@chatpace.test');
  world.clock.advance(10 * MINUTE_MS);
  expect((await verify('late@chatpace.test', code)).code).toBe('code_expired');
});

test('an address is sent five codes in ten minutes, counted across server processes', async () => {
  for (let sent = 0; sent < 5; sent++) expect((await ask('eager@chatpace.test')).status).toBe(200);
  const elsewhere = callerOf((await world.addServer()).url);
  expect((await elsewhere.attempt(api.requestCode, { body: { email: 'eager@chatpace.test' } })).status).toBe(429);

  world.clock.advance(10 * MINUTE_MS);
  expect((await ask('eager@chatpace.test')).status).toBe(200);
});

test('neither codes nor tokens are stored as they are', async () => {
  const code = await codeFor('secret@chatpace.test');
  const codes = await world.db.selectFrom('signInCodes').select('codeHash').execute();
  const { body } = await verify('secret@chatpace.test', code);
  const sessions = await world.db.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(codes)).not.toContain(code);
  expect(JSON.stringify(sessions)).not.toContain(body.token);
});

test('an email that could add a mail header is refused, with its field named', async () => {
  const { status, body } = await ask('a@chatpace.test\r\nBcc: b@chatpace.test');
  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty('email');
});

test('signing out ends that sign-in and no other', async () => {
  const phone = await world.person('Jo');
  const tablet = await world.person('Jo', { email: phone.email });
  await phone.call(api.signOut);

  expect((await phone.attempt(api.getMe)).status).toBe(401);
  expect((await tablet.attempt(api.getMe)).status).toBe(200);
});

test('a mail server that is down is reported', async () => {
  const quiet = await startWorld({ env: { LOG_LEVEL: 'silent' } });
  await quiet.mailbox.close();
  const answer = await quiet.visitor.attempt(api.requestCode, { body: { email: 'jo@chatpace.test' } });
  await quiet.stop();
  expect(answer).toMatchObject({ status: 503, code: 'mail_failed' });
});

test.each([
  ['DELETE', 'application/json', '/auth/session', 200],
  ['POST', 'application/x-www-form-urlencoded', `/races/${crypto.randomUUID()}/join`, 404],
])('%s with no body may still name %s', async (method, type, path, status) => {
  const maya = await world.person('Maya');
  expect((await maya.fetch(path, { method, headers: { 'content-type': type } })).status).toBe(status);
});
