import { api, HOUR_MS, mentionToken } from '@chatpace/contract';
import { addRace, at, crewOf, messagesIn, picture, postRun, uploadPhoto } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  clipboard,
  enterCrew,
  field,
  goBack,
  goOffline,
  goOnline,
  hold,
  message,
  openTab,
  pickPhoto,
  row,
  send,
  sheet,
  text,
} from './support/moves';

const input = (page) => field(page, 'Message');
const emoji = (within, name) => within.getByRole('checkbox', { name, exact: true });
const clocks = (page) => page.getByRole('img', { name: 'Waiting to send' });
const suggestions = (page) => page.getByRole('group', { name: 'Mention someone' }).getByRole('button');
const act = async (target, title) => row(await hold(target), title).click();
const attach = async (page, width, height) =>
  pickPhoto(page, button(page, 'Attach a photo'), await picture(width, height).jpeg().toBuffer());

/** Each person's phone, connected and in the crew's chat. */
const chatsOf = (phoneOf, crew, ...people) =>
  Promise.all(
    people.map(async (person) => {
      const page = await enterCrew(await phoneOf(person), crew, 'Chat');
      await expect(text(page, /\d online/)).toBeVisible();
      return page;
    }),
  );

test('Enter sends, Shift+Enter starts a line, and a link opens', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  await input(mayas).press('Enter');
  await expect(input(mayas)).toHaveValue('');
  await input(mayas).fill('<b>Route</b>');
  await input(mayas).press('Shift+Enter');
  await mayas.keyboard.insertText(`${world.url}/health.`);
  await input(mayas).press('Enter');
  await expect(input(mayas)).toHaveValue('');
  await expect(input(mayas)).toBeFocused();

  await expect(text(jos, '<b>Route</b>')).toBeVisible();
  expect(await messagesIn(jo, crew)).toMatchObject([{ body: `<b>Route</b>\n${world.url}/health.` }]);
  await button(await hold(jos.getByRole('link')), 'Close').click();
  expect(jos.context().pages()).toHaveLength(1);
  const [opened] = await Promise.all([jos.context().waitForEvent('page'), jos.getByRole('link').click()]);
  await expect(opened).toHaveURL(`${world.url}/health`);
});

test('each conversation keeps its own draft, across a restart', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  await postRun(world, maya, crew);
  const [page] = await chatsOf(phoneOf, crew, maya);
  await input(page).fill('For the crew');
  await row(page, 'Bridge loop').click();
  await openTab(page, 'Thread');
  await expect(input(page)).toHaveValue('');
  await input(page).fill('For the thread');

  await page.reload();
  await openTab(page, 'Chat');
  await expect(input(page)).toHaveValue('For the crew');
  await row(page, 'Bridge loop').click();
  await openTab(page, 'Thread');
  await expect(input(page)).toHaveValue('For the thread');
});

test('a run’s card shows who joins, its thread, an edit, a cancellation and its passing', async ({
  phoneOf,
  world,
}) => {
  world.clock.advance(-5 * HOUR_MS);
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await postRun(world, maya, crew, { title: 'Early one', startsAt: world.clock.in(HOUR_MS) });
  world.clock.advance(5 * HOUR_MS);
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  await expect(card(jos, 'Early one')).toContainText('Past');
  const run = await postRun(world, maya, crew);

  await button(jos, 'Join').click();
  await expect(card(jos, 'Bridge loop')).toContainText('You’re in');
  await expect(card(mayas, 'Bridge loop')).toContainText('2 in');
  await row(jos, 'Bridge loop').click();
  await openTab(jos, 'Thread');
  await send(jos, 'Which bridge?');
  await expect(card(mayas, 'Bridge loop')).toContainText('1 message');
  await goBack(jos);

  await maya.call(api.updateRun, at(run, { title: 'Two bridges' }));
  await expect(card(jos, 'Two bridges')).toContainText('1 message');
  await maya.call(api.cancelRun, at(run, { reason: 'Ice' }));
  await expect(card(jos, 'Two bridges')).toContainText('Cancelled · Ice');
  await expect(card(jos, 'Two bridges')).not.toContainText('You’re in');
});

test('reactions are added from the sheet or by a tap, listed by person, and taken back', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  await send(mayas, 'New PB');
  await emoji(await hold(message(jos, 'New PB')), '🔥').click();
  await emoji(mayas, '🔥 1').click();
  await expect(emoji(jos, '🔥 2')).toBeChecked();
  await act(message(jos, 'New PB'), 'More emoji');
  await emoji(sheet(jos), '🚀').click();
  await expect(emoji(mayas, '🚀 1')).not.toBeChecked();

  await act(message(mayas, 'New PB'), 'Who reacted');
  await expect(sheet(mayas)).toContainText(/Jo.*🔥.*Maya.*🔥.*Jo.*🚀/);
  await button(sheet(mayas), 'Close').click();
  await emoji(jos, '🔥 2').click();
  await expect(emoji(mayas, '🔥 1')).toBeChecked();
});

test('a message is quoted, copied, edited and deleted, and its quote follows', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  await send(mayas, 'Six sharp');
  const offered = await hold(message(jos, 'Six sharp'));
  await expect(offered).not.toContainText(/Edit|Delete/);
  await row(offered, 'Copy').click();
  await expect.poll(() => clipboard(jos)).toBe('Six sharp');

  await input(mayas).fill('Half a thought');
  await act(message(mayas, 'Six sharp'), 'Edit');
  await expect(input(mayas)).toHaveValue('Six sharp');
  await act(message(jos, 'Six sharp'), 'Reply');
  await expect(input(jos)).toBeFocused();
  await send(jos, 'Too early');
  await expect(message(mayas, 'Six sharp')).toHaveCount(2);

  await mayas.keyboard.type('ish\n');
  await expect(input(mayas)).toHaveValue('Half a thought');
  await expect(input(mayas)).toBeFocused();
  await expect(message(jos, 'Six sharpish')).toHaveCount(2);
  await expect(message(jos, 'edited')).toBeVisible();

  await act(message(mayas, 'edited'), 'Delete');
  await button(mayas.getByRole('dialog', { name: 'Delete this message?' }), 'Delete').click();
  await expect(message(jos, 'message deleted')).toHaveCount(2);
  await expect(text(jos, /Six/)).toBeHidden();

  await act(message(mayas, 'Too early'), 'Reply');
  await expect(button(mayas, 'Cancel')).toBeVisible();
  await input(mayas).press('Escape');
  await expect(button(mayas, 'Cancel')).toBeHidden();
  await act(message(mayas, 'Too early'), 'Report');
  await expect(mayas.getByRole('heading', { name: /Report/ })).toBeVisible();
});

test('a long press on a photo, a card or its Join opens the sheet and nothing else', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [page] = await chatsOf(phoneOf, crew, maya);
  const photoId = (await uploadPhoto(jo)).id;
  for (const [post, target] of [
    [() => jo.say(crew.id, '', { kind: 'photo', photoId }), button(page, 'Photo from Jo')],
    [() => postRun(world, jo, crew), row(page, 'Bridge loop')],
    [() => postRun(world, jo, crew), button(page, 'Join')],
    [() => addRace(jo, { crewIds: [crew.id] }), page.getByTestId('race-postcard')],
  ]) {
    await post();
    await emoji(await hold(target), '👍').click();
    await expect(emoji(page, '👍 1')).toBeVisible();
    await act(target, 'Delete');
    await button(page.getByRole('dialog', { name: 'Delete this message?' }), 'Delete').click();
    await expect(target).toBeHidden();
  }
  await expect.poll(async () => (await messagesIn(jo, crew)).filter((each) => each.deletedAt)).toHaveLength(4);
});

test('mentions cope with spaces, accents and two people of one name', async ({ phoneOf, world }) => {
  const [crew, maya, jose] = await crewOf(world, 'Maya', 'José María', 'Sam');
  const newSam = await world.person('Sam');
  world.clock.advance(HOUR_MS);
  await newSam.call(api.joinCrew, { body: { inviteCode: crew.inviteCode } });
  const [mayas, joses] = await chatsOf(phoneOf, crew, maya, jose);

  await input(mayas).pressSequentially('@');
  await expect(suggestions(mayas)).toHaveText([/José María/, /Sam.*Joined/, /Sam.*Joined/]);
  await mayas.keyboard.type('JOSE m\nand @s');
  await expect(suggestions(mayas)).toHaveCount(2);
  await suggestions(mayas).last().click();
  await mayas.keyboard.type('lead\n');
  await expect(message(joses, '@José María and @Sam lead')).toBeVisible();
  const [stored] = await messagesIn(maya, crew);
  expect(stored.body).toBe(`${mentionToken(jose.id)} and ${mentionToken(newSam.id)} lead`);
  expect(stored.mentions.toSorted()).toEqual([jose.id, newSam.id].toSorted());

  await newSam.call(api.updateMe, { body: { displayName: 'Samira' } });
  await expect(message(joses, '@Samira')).toHaveCSS('font-weight', '700');
  await message(joses, '@Samira').click();
  await expect(sheet(joses)).toHaveAccessibleName('Samira');

  await input(mayas).fill('today?');
  await input(mayas).press('Home');
  await mayas.keyboard.type('@mar\ncoming ');
  await expect(input(mayas)).toHaveValue('@José María coming today?');
});

test('a photo is resized, shows its progress, keeps its shape, and opens on the whole screen', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  const { storage } = world.ctx;
  let store;
  const stored = new Promise((resolve) => (store = resolve));
  world.ctx.storage = { ...storage, save: (...photo) => stored.then(() => storage.save(...photo)) };
  await attach(mayas, 1800, 2400);
  await expect(button(mayas, 'Photo from Maya')).toContainText(/Sending \d+%/);
  await expect(button(mayas, 'Photo from Maya').locator('img')).toHaveJSProperty('naturalHeight', 1600);

  const download = new Promise((resolve) => jos.route(/\/photos\//, resolve, { times: 1 }));
  store();
  await expect(text(mayas, /Sending/)).toBeHidden();
  const { width, height } = await button(jos, 'Photo from Maya').boundingBox();
  expect(width / height).toBeCloseTo(3 / 4);
  await (await download).continue();
  await button(jos, 'Photo from Maya').click();
  await expect(jos.getByRole('img', { name: 'Photo', exact: true })).toHaveJSProperty('naturalWidth', 1200);
  await button(jos, 'Close').click();

  await pickPhoto(jos, button(jos, 'Attach a photo'), Buffer.from('not a photo'));
  await expect(text(jos, 'Couldn’t read that photo. Try another.')).toBeVisible();
});

test('a GIF is found by a word, and sent', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  await button(mayas, 'Send a GIF').click();
  await expect(button(mayas, 'High five')).toBeVisible();
  await field(mayas, 'Search GIFs').fill('xylophone');
  await expect(sheet(mayas)).toContainText('No GIF fits that');
  await field(mayas, 'Search GIFs').fill(' COFFEE ');
  await button(mayas, 'Coffee?').click();
  await expect(button(jos, 'GIF: Coffee?').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('typing and presence show, and end by themselves', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo', 'Sam');
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  await expect(async () => {
    await input(jos).press('m');
    await expect(text(mayas, 'Jo is typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(text(jos, /typing/)).toBeHidden();
  await expect(text(mayas, /typing/)).toBeHidden();

  await text(mayas, '2 online').click();
  await expect(sheet(mayas)).toContainText('Jo');
  await expect(sheet(mayas)).not.toContainText('Sam');
  await button(sheet(mayas), 'Close').click();
  await goOffline(jos);
  await expect(text(mayas, '1 online')).toBeVisible();
});

test('unread counts are alike on two devices, and reading on one clears both', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const phone = await enterCrew(await phoneOf(maya), crew);
  const tablet = await phoneOf(await world.person('Maya', { email: maya.email }));
  for (const words of ['One', 'Two']) await jo.say(crew.id, words);
  await expect(row(tablet, crew.name).getByLabel('2 unread')).toBeVisible();
  await openTab(phone, 'Chat, 2 unread');
  await expect(phone.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await expect(row(tablet, crew.name).getByLabel('unread')).toBeHidden();
});

test('offline, text and a photo wait with a clock across a restart, and then go in order', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const [kept, dropped] = [await jo.say(crew.id, 'At six'), await jo.say(crew.id, 'Wrong chat')];
  const [mayas, jos] = await chatsOf(phoneOf, crew, maya, jo);
  await mayas.waitForFunction(() => JSON.stringify(sessionStorage).includes('At six'));
  await goOffline(mayas);
  await send(mayas, 'At the top');
  await attach(mayas, 400, 300);
  await expect(button(mayas, 'Photo from Maya')).toBeVisible();
  await send(mayas, 'No signal');

  await mayas.reload();
  await openTab(mayas, 'Chat');
  await expect(message(mayas, 'At six')).toBeVisible();
  await expect(clocks(mayas)).toHaveCount(2);
  await expect(button(mayas, 'Photo from Maya')).toContainText('Waiting to send');
  await expect(button(mayas, 'Photo from Maya').locator('img')).toHaveJSProperty('naturalWidth', 400);

  const socket = await jo.connect();
  await socket.ask({ type: 'message.edit', messageId: kept.id, body: 'At seven' });
  await socket.ask({ type: 'reaction.set', messageId: kept.id, emoji: '👍', on: true });
  await socket.ask({ type: 'message.delete', messageId: dropped.id });
  await goOnline(mayas);
  await expect(message(jos, 'No signal')).toBeVisible();
  await expect(clocks(mayas)).toHaveCount(0);
  for (const words of ['At seven', '👍 1', 'message deleted']) await expect(message(mayas, words)).toBeVisible();
  const sent = (await messagesIn(jo, crew)).slice(2);
  expect(sent.map(({ kind, body }) => body || kind)).toEqual(['At the top', 'photo', 'No signal']);
});

test('a refused direct message says why, and can be sent again or discarded', async ({ phoneOf, world }) => {
  const [, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const dm = await jo.call(api.openDm, { body: { userId: maya.id } });
  await jo.say(dm.id, 'Lift tomorrow?');
  const page = await phoneOf(maya);
  await openTab(page, 'Messages');
  await row(page, 'Lift tomorrow?').click();
  await expect(message(page, 'Lift tomorrow?')).toBeVisible();
  await goOffline(page);
  await send(page, 'Yes please');
  await send(page, 'Yes please');
  await jo.call(api.block, at(maya));
  await goOnline(page);
  await expect(text(page, /^Not sent\. \w/)).toHaveCount(2);
  await expect(input(page)).toBeHidden();

  await button(page, 'Discard').first().click();
  await expect(message(page, 'Yes please')).toHaveCount(1);
  await jo.call(api.unblock, at(maya));
  await button(page, 'Retry').click();
  await expect.poll(() => messagesIn(jo, dm)).toMatchObject([{ body: 'Lift tomorrow?' }, { body: 'Yes please' }]);
  await expect(text(page, /^Not sent/)).toBeHidden();
});

test('text past 4,000 characters is refused, and kept', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const [page] = await chatsOf(phoneOf, crew, maya);
  const essay = 'Up, down. '.repeat(400).replace(/ $/, '!?');
  await input(page).fill(essay);
  await expect(text(page, 'A message holds 4,000 characters. Cut 1.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await input(page).press('Enter');
  await expect(input(page)).toHaveValue(essay);

  await input(page).press('Backspace');
  await button(page, 'Send').click();
  await expect.poll(() => messagesIn(maya, crew)).toMatchObject([{ body: essay.slice(0, 4000) }]);
});
