import { randomUUID } from 'node:crypto';
import { api, LIMITS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { openSocket } from '../support/rawSocket';
import { sharedWorld } from '../support/sharedWorld';
import { at, crewOf, messagesIn } from '../support/things';

const world = sharedWorld();

const unreadOf = async (person, crew) => (await person.call(api.getConversation, at(crew))).unreadCount;

test('sends from two server processes get one order, and reach everyone once', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const sockets = [await maya.connect(), await jo.connect((await world.addServer()).url)];
  const sent = await Promise.all(Array.from({ length: 40 }, (_, n) => sockets[n % 2].say(crew.id, `m${n}`)));
  sent.sort((a, b) => a.seq - b.seq);

  expect(sent.map((message) => message.seq)).toEqual(Array.from({ length: 40 }, (_, n) => n + 1));
  expect(await messagesIn(jo, crew)).toEqual(sent);
  for (const { events } of sockets) {
    const heard = () =>
      events.flatMap((event) => (event.type === 'message.new' ? event.message : [])).sort((a, b) => a.seq - b.seq);
    await expect.poll(heard).toEqual(sent);
  }
});

test('a repeated or refused message fails no other in its batch', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const [elsewhere] = await crewOf(world, 'Stranger');
  const { ask } = await maya.connect();
  const send = (id, conversationId, body) => ask({ type: 'message.send', id, conversationId, body });
  const id = randomUUID();

  const answers = await Promise.all([
    send(id, crew.id, 'one'),
    send(id, crew.id, 'one'),
    send(randomUUID(), elsewhere.id, 'not mine'),
    send(randomUUID(), crew.id, 'x'.repeat(LIMITS.messageBody + 1)),
    send(randomUUID(), crew.id, '  t\0wo\ud800 '),
  ]);
  expect(answers.map((answer) => answer.message?.body ?? answer.error.code)).toEqual([
    'one',
    'one',
    'not_found',
    'invalid',
    'two',
  ]);
  expect(await messagesIn(maya, crew)).toHaveLength(2);
});

test('the longest message reaches another process, though a NOTIFY could not hold it', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const { heard } = await jo.connect((await world.addServer()).url);
  const body = '달'.repeat(LIMITS.messageBody);
  await maya.say(crew.id, body);
  expect((await heard((event) => event.type === 'message.new')).message.body).toBe(body);
});

test('someone else’s message id gives nothing of that message', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const [own, eve] = await crewOf(world, 'Eve');
  const { id } = await maya.say(crew.id, 'secret');
  await expect(eve.say(own.id, 'mine', { id })).rejects.toThrow('id_taken');
});

test('catch-up holds edits, deletes and reactions, and a delete erases text and reactions', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [owner, member] = [await maya.connect(), await jo.connect()];
  const [edited, deleted, liked] = [
    await member.say(crew.id, 'a'),
    await member.say(crew.id, 'b'),
    await member.say(crew.id, 'c'),
  ];
  const { rev } = await member.say(crew.id, 'untouched');

  await member.ask({ type: 'message.edit', messageId: edited.id, body: 'A' });
  await member.ask({ type: 'reaction.set', messageId: deleted.id, emoji: '🔥' });
  await owner.ask({ type: 'message.delete', messageId: deleted.id });
  for (const emoji of ['🏃‍♀️', '🏃‍♀️', '☕']) await owner.ask({ type: 'reaction.set', messageId: liked.id, emoji });
  await owner.ask({ type: 'reaction.set', messageId: liked.id, emoji: '☕', on: false });

  expect((await jo.call(api.catchUp, { ...at(crew), query: { after: rev } })).messages).toMatchObject([
    { body: 'A', editedAt: expect.any(String) },
    { body: '', reactions: [], deletedAt: expect.any(String) },
    { reactions: [{ userId: maya.id, emoji: '🏃‍♀️' }] },
  ]);
  expect((await member.ask({ type: 'message.edit', messageId: deleted.id, body: 'back' })).error.code).toBe(
    'message_deleted',
  );
  expect((await member.ask({ type: 'reaction.set', messageId: liked.id, emoji: 'hi' })).error.code).toBe('invalid');
});

test('pages join up with no hole, and someone far behind is told to start again', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const total = LIMITS.catchUp + 10;
  await Promise.all(Array.from({ length: total }, (_, n) => maya.say(crew.id, String(n))));

  let bodies = [];
  for (let page = { hasOlder: true, messages: [] }; page.hasOlder;) {
    page = await maya.call(api.listMessages, { ...at(crew), query: { before: page.messages[0]?.seq } });
    bodies = [...page.messages.map((message) => message.body), ...bodies];
  }
  expect(bodies).toEqual(Array.from({ length: total }, (_, n) => String(n)));
  expect(await maya.call(api.catchUp, { ...at(crew), query: { after: 0 } })).toMatchObject({
    tooFar: true,
    messages: [],
  });
});

test('unread leaves out one’s own and deleted messages, and is alike on two devices', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [phone, tablet] = [await maya.connect(), await maya.connect()];
  const first = await jo.say(crew.id, 'one');
  await phone.ask({ type: 'message.delete', messageId: (await jo.say(crew.id, 'two')).id });
  await phone.say(crew.id, 'mine');
  await jo.say(crew.id, 'three');
  expect(await unreadOf(maya, crew)).toBe(2);

  await phone.ask({ type: 'read', conversationId: crew.id, seq: first.seq });
  await phone.ask({ type: 'read', conversationId: crew.id, seq: 0 });
  expect(await tablet.heard((event) => event.type === 'read')).toMatchObject({ seq: first.seq });
  expect(await unreadOf(maya, crew)).toBe(1);

  await phone.ask({ type: 'read', conversationId: crew.id, seq: 9999 });
  await jo.say(crew.id, 'four');
  expect(await unreadOf(maya, crew)).toBe(1);
});

test('presence follows a person’s last socket, and lapses when their process stops renewing it', async () => {
  const [, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const { events } = await maya.connect();
  const joOnline = () => events.findLast((event) => event.type === 'presence' && event.userId === jo.id)?.online;

  const phone = await jo.connect();
  await expect.poll(joOnline).toBe(true);
  phone.socket.close();
  await expect.poll(joOnline).toBe(false);

  await jo.connect();
  await expect.poll(joOnline).toBe(true);
  await world.db
    .updateTable('presence')
    .set({ expiresAt: new Date(0) })
    .where('userId', '=', jo.id)
    .execute();
  await world.tick();
  await expect.poll(joOnline).toBe(false);
});

test('a wrong token and a sign-out both close the socket as signed out', async () => {
  await expect(openSocket(world.url, 'wrong')).rejects.toThrow('4401');
  const jo = await world.person('Jo');
  const { closed } = await jo.connect();
  await jo.call(api.signOut);
  expect(await closed).toBe(4401);
});

test('direct messages are one conversation a pair, and read-only after a block or with no shared crew', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [dm, same] = await Promise.all([
    maya.call(api.openDm, { body: { userId: jo.id } }),
    jo.call(api.openDm, { body: { userId: maya.id } }),
  ]);
  expect(same.id).toBe(dm.id);
  await jo.say(dm.id, 'hi');

  await maya.call(api.block, at(jo));
  await expect(jo.say(dm.id, 'hello?')).rejects.toThrow('read_only');
  await expect(maya.say(dm.id, 'no')).rejects.toThrow('read_only');
  await maya.call(api.unblock, at(jo));
  await jo.say(dm.id, 'again');

  await jo.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await expect(jo.say(dm.id, 'bye')).rejects.toThrow('read_only');
  expect((await messagesIn(jo, dm)).map((message) => message.body)).toEqual(['hi', 'again']);
});
