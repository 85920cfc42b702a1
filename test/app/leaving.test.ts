import { api } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { handleRun } from '../../src/stores/writes/runs';
import { bodies, phoneScene } from '../support/phoneScene';
import { sharedWorld } from '../support/sharedWorld';
import { addRace, messagesIn, postRun } from '../support/things';

const world = sharedWorld();

async function signInAgain(phone, email) {
  await phone.gate.requestCode(email);
  await phone.gate.signIn({ email, code: world.mailbox.codeFor(email) });
}

test('a run’s answer that comes after a removal leaves nothing of the crew on the phone', async () => {
  const { crew, maya, jo, phone, stored } = await phoneScene(world);
  const run = await postRun(world, jo, crew, { title: 'secret run' });
  await maya.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await expect.poll(stored).not.toContain(crew.id);
  await handleRun(
    { ...phone.account, call: async () => run },
    { kind: 'run.cancel', crewId: crew.id, runId: run.id },
  ).send();
  expect(await stored()).not.toContain('secret');
});

test('a crew that someone was removed from while offline is cleared from their phone', async () => {
  const { crew, maya, jo, online, offline, stored } = await phoneScene(world);
  await maya.say((await postRun(world, maya, crew, { title: 'secret run' })).id, 'secret thread');
  await addRace(maya, { name: 'secret race', crewIds: [crew.id] });
  await maya.say(crew.id, 'secret chat');
  for (const thing of ['run', 'thread', 'race', 'chat']) await expect.poll(stored).toContain(`secret ${thing}`);

  await offline();
  await maya.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await online();
  await expect.poll(stored).not.toMatch(/secret|Dawn Patrol/);
});

test('a 401 signs out and keeps the outbox for the same user’s next sign-in', async () => {
  const { crew, maya, jo, link, phone, offline } = await phoneScene(world);
  await offline();
  await phone.send(crew.id, 'kept');
  await jo.call(api.signOut);
  link.up();
  phone.gate.wake();
  await expect.poll(() => phone.account).toBeNull();

  await signInAgain(phone, jo.email);
  await expect.poll(async () => bodies(await messagesIn(maya, crew))).toEqual(['kept']);
});

test('after signing out, even offline, the sign-in ends and the next user finds nothing of the first', async () => {
  const { crew, maya, jo, link, phone, offline, stored } = await phoneScene(world);
  await offline();
  await phone.send(crew.id, 'never sent');
  await phone.gate.signOut();
  link.up();
  phone.gate.wake();
  await expect.poll(async () => (await jo.attempt(api.getMe)).status).toBe(401);

  await signInAgain(phone, 'next@chatpace.test');
  await expect.poll(() => phone.account.cache.peek(phone.account.queries.crews)).toEqual([]);
  expect(await stored()).not.toMatch(new RegExp([jo.id, jo.token, crew.id, 'never sent'].join('|')));
  expect(await messagesIn(maya, crew)).toEqual([]);
});
