import { randomUUID } from 'node:crypto';
import { api, DAY_MS, LIMITS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { phoneScene } from '../support/phoneScene';
import { sharedWorld } from '../support/sharedWorld';
import { at, postRun } from '../support/things';

const world = sharedWorld();

test('two messages missed offline and a third that comes live before the catch-up all show, in order', async () => {
  const { crew, maya, link, phone, offline, shown } = await phoneScene(world);
  await offline();
  phone.account.socket.stop();
  await maya.say(crew.id, 'one');
  await maya.say(crew.id, 'two');
  link.up();
  phone.account.timelines.receive(await maya.say(crew.id, 'three'));
  await expect.poll(shown).toEqual(['one', 'two', 'three']);
});

test('a message edited and then deleted while its reader is offline shows as the stub', async () => {
  const { crew, maya, phone, online, offline, shown, stored } = await phoneScene(world);
  const { say, ask } = await maya.connect();
  const { id: messageId } = await say(crew.id, 'first words');
  await expect.poll(shown).toEqual(['first words']);
  await offline();
  await ask({ type: 'message.edit', messageId, body: 'second words' });
  await ask({ type: 'message.delete', messageId });
  await online();
  await expect.poll(() => phone.chat(crew.id)).toMatchObject([{ body: '', deletedAt: expect.any(String) }]);
  expect(await stored()).not.toContain('words');
});

test.each([LIMITS.messagePage + 20, LIMITS.catchUp + 20])(
  'after missing %i messages, scrolling back finds no hole',
  async (missed) => {
    const { crew, maya, phone, online, offline, shown } = await phoneScene(world);
    const all = Array.from({ length: missed + 1 }, (_, n) => String(n));
    await maya.say(crew.id, '0');
    await expect.poll(shown).toEqual(['0']);
    await offline();
    await Promise.all(all.slice(1).map((body) => maya.say(crew.id, body)));
    await online();

    await expect.poll(() => shown().at(-1)).toBe(all.at(-1));
    while (phone.account.timelines.get(crew.id).hasOlder) await phone.account.timelines.loadOlder(crew.id);
    expect(shown()).toEqual(all);
  },
);

test('a thread that was opened before its run reached the server loads once it has', async () => {
  const { crew, phone } = await phoneScene(world);
  const [{ outbox, timelines }, runId] = [phone.account, randomUUID()];
  timelines.watch(runId);
  await expect.poll(() => timelines.faults.getState()[runId]).toMatchObject({ code: 'not_found' });
  outbox.add({ kind: 'run.create', crewId: crew.id, runId, run: { title: 'Loop', startsAt: world.clock.in(DAY_MS) } });
  await expect.poll(() => timelines.get(runId)).toMatchObject({ messages: [] });
});

test('a chat that was read on another phone meanwhile opens past what was read', async () => {
  const { crew, maya, jo, phone, online, offline, shown } = await phoneScene(world);
  const { seq } = await maya.say(crew.id, 'one');
  await expect.poll(shown).toEqual(['one']);
  await offline();
  await (await jo.connect()).ask({ type: 'read', conversationId: crew.id, seq });
  await online();
  expect(phone.account.timelines.get(crew.id).readSeq).toBe(seq);
});

test('a thread’s count is kept up for a run that is not on the Board', async () => {
  const { crew, maya, jo, phone, online } = await phoneScene(world);
  const run = await postRun(world, jo, crew);
  await jo.call(api.cancelRun, at(run, {}));
  const cancelled = () => phone.account.cache.peek(phone.account.queries.cancelled(crew.id));
  await expect.poll(cancelled).toHaveLength(1);
  await online();
  await maya.say(run.id, 'a shame');
  await expect.poll(cancelled).toMatchObject([{ threadCount: 1 }]);
});
