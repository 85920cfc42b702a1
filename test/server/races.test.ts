import { api } from '@chatpace/contract';
import { expect, test } from 'vitest';
import { sharedWorld } from '../support/sharedWorld';
import { addRace, at, crewOf, messagesIn } from '../support/things';

const world = sharedWorld();

test('sharing posts one card, which sharing again revives', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const race = await addRace(maya, { crewIds: [crew.id] });
  await maya.call(api.updateRace, at(race, { crewIds: [] }));
  expect(await jo.call(api.listRaces)).toEqual([]);

  await maya.call(api.updateRace, at(race, { crewIds: [crew.id, crew.id] }));
  expect(await jo.call(api.listRaces)).toMatchObject([{ id: race.id, date: '2099-06-05' }]);
  expect(await messagesIn(jo, crew)).toMatchObject([{ kind: 'raceCard', refId: race.id }]);
});

test('Join makes a runner of someone with no status, and overwrites none', async () => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const race = await addRace(maya, { crewIds: [crew.id] });
  const own = ({ participants }) => participants.find(({ userId }) => userId === jo.id);
  const set = async (body) => own(await jo.call(api.setRaceStatus, at(race, body)));

  expect(own(await jo.call(api.joinRace, at(race))).status).toBe('running');
  await set({ status: 'finished', finishSeconds: 1500 });
  expect((await set({ status: 'finished' })).finishSeconds).toBe(1500);
  await set({ status: 'crewing' });
  expect(own(await jo.call(api.joinRace, at(race)))).toMatchObject({ status: 'crewing', finishSeconds: null });
  expect(own(await jo.call(api.leaveRace, at(race)))).toBeUndefined();
});

test.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('the stamp comes at the owner’s midnight in %s, and the crew is told', async (timeZone, offset) => {
  world.clock.set(`2031-09-09T23:58:00${offset}`);
  const [maya, jo] = [await world.person('Maya', { timeZone }), await world.person('Jo')];
  const race = await addRace(maya, {
    date: '2031-09-10',
    status: 'finished',
    crewIds: [(await world.crew(maya, [jo])).id],
  });
  const stamped = async () => (await jo.call(api.getRace, at(race))).stamped;
  await world.tick();
  expect(await stamped()).toBe(false);

  const { heard } = await jo.connect();
  world.clock.set(`2031-09-10T00:00:00${offset}`);
  await world.tick();
  await heard((event) => event.raceId === race.id);
  expect(await stamped()).toBe(true);

  await jo.call(api.setRaceStatus, at(race, { status: 'finished' }));
  await maya.call(api.setRaceStatus, at(race, { status: 'dnf' }));
  expect(await stamped()).toBe(false);
});

test('no route, event or push gives a race or a participant to someone who may not see it', async () => {
  const [trail, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [sam, eve] = [await world.person('Sam'), await world.person('Eve')];
  const [road, other] = [await world.crew(maya, [sam]), await world.crew(maya, [eve])];
  const sockets = new Map([
    [jo, await jo.connect()],
    [eve, await eve.connect()],
  ]);

  const race = await addRace(maya, { name: 'Hidden Hundred', crewIds: [trail.id, road.id] });
  await sam.call(api.joinRace, at(race));
  const dm = await maya.call(api.openDm, { body: { userId: eve.id } });
  await maya.say(dm.id, 'Hidden Hundred', { kind: 'raceCard', refId: race.id });

  async function allGivenTo(person) {
    await world.runJobs();
    const reads = Object.values(api).filter((endpoint) => endpoint.method === 'GET');
    const answers = [race, trail, road, other, dm, maya, sam].flatMap((thing) =>
      reads.map((endpoint) => person.attempt(endpoint, { ...at(thing), query: { after: 0 } })),
    );
    return JSON.stringify([
      await Promise.all(answers),
      sockets.get(person).events,
      world.pushes.filter((push) => push.userId === person.id),
    ]);
  }

  const toJo = await allGivenTo(jo);
  expect(toJo).toContain('Hidden Hundred');
  expect(toJo).not.toMatch(new RegExp(`${sam.id}|${road.id}`));
  const toEve = await allGivenTo(eve);
  expect(toEve).toContain('Shared a race');
  expect(toEve).not.toMatch(new RegExp(`Hidden|${sam.id}`));
  expect((await maya.call(api.getRace, at(race))).participants).toHaveLength(2);

  await maya.call(api.updateRace, at(race, { crewIds: [road.id] }));
  expect(await allGivenTo(jo)).not.toContain('Hidden');
});

test('a race cannot be shared with a crew that its owner is not in', async () => {
  const [crew] = await crewOf(world, 'Maya');
  const eve = await world.person('Eve');
  await expect(addRace(eve, { crewIds: [crew.id] })).rejects.toThrow('404');
  await expect(addRace(eve, { sourceUrl: 'javascript:alert(1)' })).rejects.toThrow('sourceUrl');
  expect(await eve.call(api.listRaces)).toEqual([]);
});
