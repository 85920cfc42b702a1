import { expect, onTestFinished } from 'vitest';
import { openFlakyLink } from './flakyLink';
import { openPhone } from './phone';
import { crewOf } from './things';

export const bodies = (messages) => messages.map((message) => message.body);

/** Jo's phone, online and caught up, behind a link that can fail. */
export async function phoneScene(world) {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const link = await openFlakyLink(world.url);
  const phone = await openPhone(link.url, jo);
  onTestFinished(async () => {
    await phone.stop();
    link.close();
  });
  const connection = () => phone.account.liveness.store.getState().connection;
  async function online() {
    link.up();
    phone.gate.wake();
    await expect.poll(connection).toBe('online');
    await expect.poll(() => phone.account.cache.client.isFetching()).toBe(0);
  }
  async function offline() {
    link.down();
    await expect.poll(connection).toBe('offline');
  }
  await online();
  await phone.account.timelines.sync(crew.id);
  const stored = async () => (
    await phone.account?.save(),
    JSON.stringify([...phone.device.storage.items, ...phone.device.secrets.items])
  );
  return { crew, maya, jo, link, phone, online, offline, stored, shown: () => bodies(phone.chat(crew.id)) };
}
