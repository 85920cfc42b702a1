import { api, HOUR_MS, mentionToken } from '@chatpace/contract';
import { expect, test, vi } from 'vitest';
import { sharedWorld } from '../support/sharedWorld';
import { at, crewOf, postRun, rsvp } from '../support/things';

const world = sharedWorld();

/** What this person has been pushed since the last look. */
async function pushedTo(person) {
  await world.runJobs();
  const fresh = world.pushes.filter((push) => push.userId === person.id && !push.seen);
  return fresh.map((push) => Object.assign(push, { seen: true }).body).sort();
}
const mention = (from, conversation, to) =>
  from.say(conversation.id, `${mentionToken(to.id)} coffee?`, { mentions: [to.id] });

test('a mute stops messages but not mentions, unless it is of everything, and ends by itself', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await jo.call(api.mute, at(crew, {}));
  await maya.say(crew.id, 'hello');
  await mention(maya, crew, jo);
  expect(await pushedTo(jo)).toEqual(['Maya: @Jo coffee?']);

  await jo.call(api.mute, at(crew, { level: 'everything', until: world.clock.in(HOUR_MS) }));
  await mention(maya, crew, jo);
  expect(await pushedTo(jo)).toEqual([]);

  world.clock.advance(HOUR_MS);
  await maya.say(crew.id, 'back');
  expect(await pushedTo(jo)).toEqual(['Maya: back']);
  expect(await pushedTo(maya)).toEqual([]);
});

test('a thread pushes to those going, those who wrote in it and those mentioned; a crew’s mute covers it', async () => {
  const [crew, maya, going, wrote, named, idle, muted] = await crewOf(world, 'Maya', 'A', 'B', 'C', 'D', 'E');
  const run = await postRun(world, maya, crew);
  await Promise.all([
    rsvp(going, run, 'considering'),
    rsvp(muted, run, 'in'),
    rsvp(idle, run, 'out'),
    muted.call(api.mute, at(crew, {})),
  ]);
  await wrote.say(run.id, 'how far?');
  await world.runJobs();
  world.pushes.length = 0;

  const { id } = await mention(maya, run, named);
  await world.runJobs();
  await (await maya.connect()).ask({ type: 'message.edit', messageId: id, body: 'edited', mentions: [idle.id] });
  await world.runJobs();
  expect(world.pushes.map((push) => push.userId).sort()).toEqual([going.id, wrote.id, named.id].sort());
  expect(world.pushes[0]).toMatchObject({
    title: 'Bridge loop · Dawn Patrol',
    data: { runId: run.id, conversationId: run.id },
  });
});

test('a queued push is dropped if its message was deleted, or its reader removed or blocking', async () => {
  const [crew, maya, jo, sam, ana] = await crewOf(world, 'Maya', 'Jo', 'Sam', 'Ana');
  const { say, ask } = await maya.connect();
  await ask({ type: 'message.delete', messageId: (await say(crew.id, 'oops')).id });
  await say(crew.id, 'kept');
  await maya.call(api.removeMember, { params: { id: crew.id, userId: sam.id } });
  await ana.call(api.block, at(maya));
  expect([await pushedTo(jo), await pushedTo(sam), await pushedTo(ana)]).toEqual([['Maya: kept'], [], []]);
});

test('each toggle stops its own kind', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const dm = await maya.call(api.openDm, { body: { userId: jo.id } });
  async function pushedWith(body) {
    await jo.call(api.updateMe, { body });
    await Promise.all([maya.say(crew.id, 'all'), maya.say(dm.id, 'direct'), mention(maya, crew, jo)]);
    return pushedTo(jo);
  }
  expect(await pushedWith({ notifyMessages: false })).toEqual(['Maya: @Jo coffee?', 'direct']);
  expect(await pushedWith({ notifyMentions: false })).toEqual(['direct']);
  expect(await pushedWith({ notifyDms: false })).toEqual([]);
});

test('a send that fails is tried again for that user alone', async () => {
  const [crew, maya, jo, sam] = await crewOf(world, 'Maya', 'Jo', 'Sam');
  vi.spyOn(world.ctx.push, 'send').mockRejectedValueOnce(new Error('down'));
  await maya.say(crew.id, 'hello');
  expect([await pushedTo(jo), await pushedTo(sam)]).toEqual([['Maya: hello'], ['Maya: hello']]);
});

test('a sender that hangs delays no message', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  let release;
  vi.spyOn(world.ctx.push, 'send').mockImplementationOnce(() => new Promise((resolve) => (release = resolve)));
  const { heard } = await jo.connect();
  await maya.say(crew.id, 'first');
  const stuck = world.runJobs();
  await expect.poll(() => release).toBeDefined();

  await maya.say(crew.id, 'second');
  expect(await heard((event) => event.message?.body === 'second')).toMatchObject({ type: 'message.new' });
  release();
  await stuck;
});
