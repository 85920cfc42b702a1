import { randomUUID } from 'node:crypto';
import { api, LIMITS, MINUTE_MS } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { IDS_PER_BULLETIN } from '../../backend/src/services/announce';
import { BLANK } from '../../backend/src/services/chat/toMessage';
import { writeMessages } from '../../backend/src/services/chat/writeMessages';
import { gatherUnpushed } from '../../backend/src/services/notifications/pushMessages';
import { sharedWorld } from '../support/sharedWorld';
import { at, crewOf } from '../support/things';

const world = sharedWorld();

const drafts = (sender, conversation, length) =>
  Array.from({ length }, (_, n) => ({
    ...BLANK,
    id: randomUUID(),
    conversationId: conversation.id,
    senderId: sender.id,
    kind: 'text',
    body: `Lap ${n}`,
  }));
const idsOf = (messages) => messages.map((message) => message.id);

test('a batch too large for one NOTIFY reaches other processes whole and in order', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const { events, heard } = await jo.connect();
  const batch = drafts(maya, crew, 3 * IDS_PER_BULLETIN + 1);
  await writeMessages(world.ctx, batch, 'another process');
  await heard((event) => event.message?.id === batch.at(-1).id);
  expect(idsOf(events.flatMap((event) => event.message ?? []))).toEqual(idsOf(batch));
});

test('of one id sent four times in a batch, only the first that may be written is', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const stranger = await world.person('Stranger');
  const [draft] = drafts(maya, crew, 1);
  const batch = [stranger, maya, jo, maya].map((sender, n) => ({ ...draft, senderId: sender.id, body: `Try ${n}` }));
  const outcomes = await writeMessages(world.ctx, batch);
  const stored = await jo.call(api.getMessage, at(draft));
  expect(outcomes.map((outcome) => outcome?.message)).toEqual([undefined, stored, undefined, undefined]);
});

test('a page joiner’s pages, changes and unread count end where the hidden history starts', async () => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const joiner = await world.person('Jo');
  await writeMessages(world.ctx, drafts(maya, crew, 2 * LIMITS.messagePage));
  world.clock.advance(MINUTE_MS);
  const { slug } = await maya.call(api.updateCrew, at(crew, { visibility: 'public' }));
  await joiner.call(api.joinCrew, { body: { slug } });
  expect(await joiner.call(api.getConversation, at(crew))).toMatchObject({ lastMessage: null, unreadCount: 0 });

  const later = drafts(maya, crew, LIMITS.messagePage);
  await writeMessages(world.ctx, later);
  expect(await joiner.call(api.listMessages, at(crew))).toMatchObject({ messages: later, hasOlder: false });
  expect(await joiner.call(api.catchUp, { ...at(crew), query: { after: 0 } })).toMatchObject({ messages: later });
  expect(await joiner.call(api.getConversation, at(crew))).toMatchObject({ unreadCount: later.length });
});

test('each message is pushed once, however many processes gather and work', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const { server: second } = await world.addServer();
  await Promise.all([world.server.work(), second.work()]);
  const batches = Array.from({ length: 4 }, () => drafts(maya, crew, 600));
  for (const batch of batches) {
    await Promise.all([gatherUnpushed(world.ctx), gatherUnpushed(second.ctx), writeMessages(world.ctx, batch)]);
  }

  const pushed = () => world.pushes.flatMap(({ userId, data }) => (userId === jo.id ? data.messageId : [])).sort();
  await expect.poll(pushed, { timeout: 20_000 }).toEqual(idsOf(batches.flat()).sort());
});
