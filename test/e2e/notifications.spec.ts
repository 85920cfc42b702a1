import { api, DAY_MS } from '@chatpace/contract';
import { crewOf, postRun } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  choice,
  enterCrew,
  field,
  goBack,
  goOnline,
  message,
  openTab,
  row,
  sheet,
  text,
} from './support/moves';

test('check 9: a member who muted the crew gets no push, and their unread count rises', async ({ phoneOf, world }) => {
  const [crew, maya, jo, sam] = await crewOf(world, 'Maya', 'Jo', 'Sam');
  const [muted, listening] = [await phoneOf(jo), await phoneOf(sam)];
  await openTab(muted, 'Profile');
  await row(muted, 'Mutes').click();
  await row(muted, crew.name).click();
  await button(sheet(muted), 'Mute').click();
  await expect.poll(() => jo.call(api.listMutes)).toHaveLength(1);
  await goBack(muted);
  await openTab(muted, 'Crews');

  await maya.say(crew.id, 'Who’s up?');
  await world.runJobs();
  await expect(muted.getByRole('img', { name: '1 unread' })).toBeVisible();
  expect(world.pushes.map((push) => push.userId)).toEqual([sam.id]);

  await button(listening, 'Dawn Patrol Maya: Who’s up?').click();
  await expect(message(listening, 'Who’s up?')).toBeVisible();
});

test('check 10: someone at +09:00 who is In for tomorrow is reminded at 18:00 their time', async ({
  phoneOf,
  world,
}) => {
  const [maya, jo] = [await world.person('Maya'), await world.person('Jo')];
  const crew = await world.crew(maya, [jo]);
  const [eve, day] = [2, 3].map((days) => world.clock.in(days * DAY_MS).slice(0, 10));
  await postRun(world, maya, crew, { startsAt: `${day}T07:00:00+09:00` });
  const tokens = () => world.db.selectFrom('sessions').select('userId').where('pushToken', 'is not', null).execute();

  const page = await enterCrew(await phoneOf(jo, { timezoneId: 'Asia/Seoul' }), crew);
  await expect.poll(async () => (await jo.call(api.getMe)).timeZone).toBe('Asia/Seoul');
  expect(await tokens()).toEqual([]);
  await choice(page, 'In').click();
  await expect(choice(page, 'In$')).toBeChecked();
  await expect.poll(tokens).toEqual([{ userId: jo.id }]);

  world.clock.set(`${eve}T17:59:00+09:00`);
  await world.tick();
  expect(world.pushes.filter((push) => push.userId === jo.id)).toEqual([]);
  world.clock.set(`${eve}T18:00:00+09:00`);
  await world.tick();
  await row(page, 'Tomorrow: Bridge loop').click();
  await expect(text(page, 'Posted by Maya')).toBeVisible();
});

test('a push that is tapped from inside a form loses nothing that was typed', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const run = await postRun(world, jo, crew);
  const page = await enterCrew(await phoneOf(jo), crew);
  await button(page, 'New run').click();
  await field(page, 'Title').fill('Half typed');
  async function tapPush(conversationId, words) {
    await maya.say(conversationId, words);
    await world.runJobs();
    await page.locator('.banner', { hasText: words }).click();
  }

  await tapPush(run.id, 'Which gate?');
  await expect(message(page, 'Which gate?')).toBeVisible();
  await goBack(page);
  await tapPush(crew.id, 'Who’s up?');
  await button(sheet(page), 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Half typed');
});

test('a mute that is set offline shows that it is waiting, until it is sent', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await phoneOf(maya);
  await openTab(page, 'Profile');
  await row(page, 'Mutes').click();
  await row(page, crew.name).click();
  page.link.down();
  await button(sheet(page), 'Mute').click();
  await expect(row(page, crew.name)).toContainText('Messages muted · Waiting to send');
  await goBack(page);
  await expect(text(page, 'Waiting to send')).toBeVisible();

  await goOnline(page);
  await expect(text(page, 'Waiting to send')).toBeHidden();
  expect(await maya.call(api.listMutes)).toHaveLength(1);
});
