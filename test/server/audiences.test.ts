import { api } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { updateMe } from '../../backend/src/services/accounts/updateMe';
import { updateRace } from '../../backend/src/services/races/saveRace';
import { setRsvp } from '../../backend/src/services/runs/rsvp';
import { overlap } from '../support/overlap';
import { sharedWorld } from '../support/sharedWorld';
import { addRace, crewOf, postRun } from '../support/things';

const world = sharedWorld();

/** Jo is connected, and about to join. What Jo fetches on joining lacks every write that has not yet committed. */
async function scene() {
  const [[crew, maya], jo] = await Promise.all([crewOf(world, 'Maya'), world.person('Jo')]);
  const [run, race] = [await postRun(world, maya, crew), await addRace(maya, { crewIds: [crew.id] })];
  const join = () => jo.call(api.joinCrew, { body: { inviteCode: crew.inviteCode } });
  const { events } = await jo.connect();
  return { crew, maya, jo, run, race, join, heard: () => events.map((event) => event.type) };
}

test.each([
  ['rsvp.changed', (ctx, { maya, run }) => setRsvp(ctx, maya.id, run.id, 'out')],
  ['race.changed', (ctx, { maya, race }) => updateRace(ctx, maya.id, race.id, { crewIds: [] })],
  ['person.changed', (ctx, { maya }) => updateMe(ctx, maya.id, { displayName: 'May' })],
])('someone who joins while a write is under way hears its %s', async (type, write) => {
  const { join, heard, ...things } = await scene();
  await overlap(world, (ctx) => write(ctx, things), join);
  await expect.poll(heard).toContain(type);
});

test('someone who joins while a message is being written is told to fetch only once it is stored', async () => {
  const { crew, maya, join, heard } = await scene();
  const holdChat = ({ db }) => db.selectFrom('conversations').where('id', '=', crew.id).forNoKeyUpdate().execute();
  await overlap(
    world,
    holdChat,
    () => maya.say(crew.id, 'just in time'),
    async () => {
      await join();
      await maya.connect();
      expect(heard()).not.toContain('crew.changed');
    },
  );
  await expect.poll(heard).toContain('crew.changed');
});

test('both sides hear of new direct messages before anything is said', async () => {
  const { maya, jo, join, heard } = await scene();
  await join();
  await maya.call(api.openDm, { body: { userId: jo.id } });
  await expect.poll(heard).toContain('conversation.changed');
});
