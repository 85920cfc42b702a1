// Prints what a member's phone has stored after a visit to the real server. Jest can't load the server itself.
import { setTimeout } from 'node:timers/promises';
import { api } from '@chatpace/contract';
import { openPhone } from '../support/phone';
import { addRace, addSpot, at, crewOf, postRun, uploadPhoto } from '../support/things';
import { startWorld } from '../support/world';

async function visit(world) {
  const [crew, maya, ben] = await crewOf(world, 'Maya', 'Ben');
  const run = await postRun(world, maya, crew, { spotId: (await addSpot(maya, crew)).id });
  for (const kind of ['trail', 'road', 'local5k']) {
    const race = await addRace(maya, { kind, date: '2020-06-06', crewIds: [crew.id] });
    await maya.call(api.setRaceStatus, at(race, { status: 'finished' }));
  }
  await maya.say(crew.id, '', { kind: 'photo', photoId: (await uploadPhoto(maya)).id });
  await maya.say(crew.id, 'Coffee after?');
  await maya.say(run.id, 'Bring a headlamp');

  // So that the app queues no change to the mocked phone's zone.
  await ben.call(api.updateMe, { body: { timeZonePinned: true } });

  const { account, device, chat, stop } = await openPhone(world.url, ben);
  while (account.cache.client.isFetching() || !chat(crew.id).length || !chat(run.id).length) await setTimeout(50);
  await stop();
  const credentials = await device.secrets.getItem('credentials');
  console.log(JSON.stringify({ crew, run, credentials, items: [...device.storage.items] }));
}

startWorld().then((world) => visit(world).finally(world.stop));
