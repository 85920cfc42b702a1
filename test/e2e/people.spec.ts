import { api, DAY_MS, HOUR_MS } from '@chatpace/contract';
import { at, crewOf, picture, postRun, rsvp } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  choice,
  enterCrew,
  field,
  goBack,
  goOffline,
  goOnline,
  message,
  openTab,
  pickPhoto,
  row,
  send,
  sheet,
  text,
} from './support/moves';

async function deletionScreen(page) {
  await openTab(page, 'Profile');
  await row(page, 'Delete account').click();
  return page;
}

async function confirmDeletion(page) {
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Email')).toBeVisible();
}

test('check 12: a deleted account is signed out, and shows as "Deleted user", also on a phone that had it cached', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo, sam] = await crewOf(world, 'Maya', 'Josephine', 'Sam');
  await jo.say(crew.id, 'So long');
  const [live, away] = [
    await enterCrew(await phoneOf(maya), crew, 'Chat'),
    await enterCrew(await phoneOf(sam), crew, 'Chat'),
  ];
  await expect(text(away, /^Josephine ·/)).toBeVisible();
  await goOffline(away);

  const page = await deletionScreen(await phoneOf(jo));
  await confirmDeletion(page);
  await goOnline(away);
  for (const reader of [live, away]) {
    await expect(text(reader, /^Deleted user ·/)).toBeVisible();
    await expect(message(reader, 'So long')).toBeVisible();
  }
  for (const phone of [page, away])
    await expect.poll(() => phone.evaluate(() => JSON.stringify({ ...sessionStorage }))).not.toContain('Josephine');
});

test('an owner picks a successor while deleting their account', async ({ phoneOf, world }) => {
  const [crew, maya, , sam] = await crewOf(world, 'Maya', 'Jo', 'Sam');
  const page = await deletionScreen(await phoneOf(maya));
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await row(page, 'Next owner of Dawn Patrol').click();
  await button(sheet(page), 'Sam').click();
  await confirmDeletion(page);
  expect(await sam.call(api.getCrew, at(crew))).toMatchObject({ ownerId: sam.id, memberCount: 2 });
});

test('the person sheet leads to direct messages, a report and a block', async ({ phoneOf, world }) => {
  world.clock.advance(-DAY_MS);
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await rsvp(maya, await postRun(world, jo, crew, { startsAt: world.clock.in(HOUR_MS) }), 'in');
  world.clock.advance(DAY_MS);
  await postRun(world, jo, crew, { title: 'Hill loop' });
  const [page, other] = [await enterCrew(await phoneOf(maya), crew, 'Members'), await phoneOf(jo)];

  await row(page, /^Jo/).click();
  await expect(sheet(page)).toContainText(/1 run together.*Dawn Patrol.*Hill loop/);
  await button(sheet(page), 'Message').click();
  await send(page, 'Lift tomorrow?');
  await openTab(other, 'Messages, 1 unread');
  await row(other, 'Lift tomorrow?').click();
  await send(other, 'Walk.');
  await expect(message(page, 'Walk.')).toBeVisible();

  await button(page, 'Jo Online').click();
  await row(sheet(page), 'Report').click();
  await field(page, 'What happened?').fill('Unkind');
  await button(page, 'Send report').click();
  await expect.poll(() => world.db.selectFrom('reports').select('reason').execute()).toEqual([{ reason: 'Unkind' }]);

  await button(page, 'Jo Online').click();
  await row(sheet(page), /^Block/).click();
  await expect(text(other, 'You can read this, but not write.')).toBeVisible();
  await expect(message(page, 'From someone you blocked')).toBeVisible();

  await goBack(page);
  await goBack(page);
  await openTab(page, 'Profile');
  await row(page, 'Blocked people').click();
  await button(page, 'Unblock').click();
  await expect(field(other, 'Message')).toBeVisible();
});

test('profile changes made offline show at once, and are saved on reconnecting', async ({ phoneOf, world }) => {
  const maya = await world.person('Maya');
  const page = await phoneOf(maya);
  await openTab(page, 'Profile');
  await goOffline(page);
  await pickPhoto(page, button(page, 'Add a photo'), await picture(900, 900).jpeg().toBuffer());
  await expect(button(page, 'Change photo').locator('img')).toHaveJSProperty('naturalWidth', 512);
  await row(page, 'Your name').click();
  await field(page, 'Your name').fill('  Maya   O. ');
  await button(page, 'Save').click();
  await row(page, 'Time zone').click();
  await field(page, 'Search for a city or country').fill('MUMBAI');
  await choice(sheet(page), 'Kolkata').click();
  await choice(page, 'Miles').click();
  await choice(page, 'Dark').click();
  await page.getByRole('switch', { name: 'Reminders' }).uncheck();

  await page.reload();
  await openTab(page, 'Profile');
  await expect(choice(page, 'Dark')).toBeChecked();
  await goOnline(page);
  await expect
    .poll(() => maya.call(api.getMe))
    .toMatchObject({
      displayName: 'Maya O.',
      avatarUrl: expect.any(String),
      timeZone: 'Asia/Kolkata',
      units: 'mi',
      notifyReminders: false,
    });
  expect((await maya.call(api.updateMe, { body: { deviceTimeZone: 'UTC' } })).timeZone).toBe('Asia/Kolkata');
});
