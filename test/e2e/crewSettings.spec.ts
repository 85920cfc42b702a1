import { api } from '@chatpace/contract';
import { at, crewOf, postRun } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  choice,
  clipboard,
  enterCrew,
  field,
  goBack,
  goOffline,
  goOnline,
  row,
  sheet,
  text,
} from './support/moves';

async function settingsOf(page, crew) {
  await enterCrew(page, crew);
  await button(page, 'Crew settings').click();
  return page;
}

test('going public is previewed and confirmed, and the page comes and goes at once', async ({
  phoneOf,
  world,
  browser,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await world.crew(jo, [], { name: 'East Side', visibility: 'public' });
  await postRun(world, maya, crew);
  const member = await enterCrew(await phoneOf(jo), crew);
  const page = await settingsOf(await phoneOf(maya), crew);

  await choice(page, 'Public').click();
  await expect(sheet(page)).toContainText(
    /Dawn Patrol.*2 members.*Bridge loop.*the spots, upcoming runs with their details/,
  );
  expect((await maya.call(api.getCrew, at(crew))).visibility).toBe('private');
  await button(page, 'Make it public').click();
  await expect(text(member, '2 members · Public')).toBeVisible();

  await button(page, 'Page address: /c/dawn-patrol').click();
  await field(page, 'Page address').fill(' East SIDE ');
  await button(page, 'Use east-side-2').click();
  await expect(text(page, 'That address is free.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Page address: /c/east-side-2')).toBeVisible();

  const visitor = await browser.newPage({ javaScriptEnabled: false });
  const origins = new Set();
  visitor.on('request', (request) => origins.add(new URL(request.url()).origin));
  await visitor.goto(`${world.url}/c/east-side-2`);
  await expect(visitor.getByRole('listitem')).toContainText('Bridge loop');
  expect([...origins]).toEqual([world.url]);

  await button(member, 'Crew settings').click();
  await row(member, 'Share the crew’s page').click();
  await expect.poll(() => clipboard(member)).toMatch(/\/c\/east-side-2$/);
  await expect(text(member, 'Invite link')).toBeHidden();

  await choice(page, 'Private').click();
  await expect(choice(page, 'Private')).toBeChecked();
  expect((await visitor.reload()).status()).toBe(404);
  await visitor.close();
});

test('a crew whose first try got no answer is made once, with the choices of the last try', async ({
  phoneOf,
  world,
}) => {
  const maya = await world.person('Maya');
  const page = await phoneOf(maya);
  await button(page, 'Create crew').click();
  await page.route('**/crews', (route) => route.fetch().then(() => route.abort()));
  await field(page, 'Crew name').fill('Dawn Patrol');
  await choice(page, 'Public').click();
  await button(page, 'Create crew').click();
  await button(sheet(page), 'Make it public').click();
  await expect(text(page, 'This needs a connection')).toBeVisible();
  expect(await maya.call(api.listCrews)).toMatchObject([{ visibility: 'public' }]);

  await page.unrouteAll({ behavior: 'wait' });
  await choice(page, 'Private').click();
  await button(page, 'Create crew').click();
  await expect(text(page, '1 member · Private')).toBeVisible();
  expect(await maya.call(api.listCrews)).toMatchObject([{ visibility: 'private' }]);
});

test('crew details need a connection, say so, and keep what was typed', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await settingsOf(await phoneOf(maya), crew);
  await row(page, 'Crew details').click();
  await goOffline(page);
  await field(page, 'Crew name').fill('Dusk Patrol');
  await row(page, 'Time zone').click();
  await field(page, 'Search for a city or country').fill('sao paulo');
  await choice(sheet(page), 'Sao Paulo').click();
  await button(page, 'Save').click();
  await expect(text(page, 'This needs a connection')).toBeVisible();

  await goOnline(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => maya.call(api.getCrew, at(crew)))
    .toMatchObject({ name: 'Dusk Patrol', timeZone: 'America/Sao_Paulo' });
});

test('a removed member’s open chat goes, a new link is offered, and the removal can be lifted', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const member = await enterCrew(await phoneOf(jo), crew, 'Chat');
  const page = await settingsOf(await phoneOf(maya), crew);
  await row(page, 'Manage members').click();
  await button(page, 'Manage Jo').click();
  await row(sheet(page), 'Remove from crew').click();
  await button(page.getByRole('dialog', { name: 'Remove Jo?' }), 'Remove from crew').click();
  await expect(text(member, 'You’re no longer in this crew.')).toBeVisible();
  await expect(field(member, 'Message')).toBeHidden();

  await button(sheet(page), 'Make a new link').click();
  await button(page, 'Allow back').click();
  await expect(button(page, 'Allow back')).toBeHidden();
  await goBack(page);
  await button(page, 'Copy').click();
  const { inviteCode } = await maya.call(api.getCrew, at(crew));
  expect(inviteCode).not.toBe(crew.inviteCode);
  await expect.poll(() => clipboard(page)).toContain(`/i/${inviteCode}`);
  expect((await jo.attempt(api.joinCrew, { body: { inviteCode } })).status).toBe(200);
});

test('an owner passes the crew on and leaves, and the next owner deletes it by typing its name', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const heir = await settingsOf(await phoneOf(jo), crew);
  const page = await settingsOf(await phoneOf(maya), crew);
  await row(page, 'Leave crew').click();
  await button(sheet(page), 'Manage members').click();
  await button(page, 'Manage Jo').click();
  await row(sheet(page), 'Make owner').click();
  await button(page.getByRole('dialog', { name: 'Make Jo the owner?' }), 'Make owner').click();
  await row(page, 'Leave crew').click();
  await button(sheet(page), 'Leave crew').click();
  await expect(text(page, 'Create a crew or open an invite.')).toBeVisible();

  await row(heir, 'Delete crew').click();
  for (const [typed, shown] of [
    ['Dusk', 'That isn’t the crew’s name.'],
    ['dawn patrol', 'Create a crew or open an invite.'],
  ]) {
    await field(heir, 'Type the crew’s name').fill(typed);
    await button(heir, 'Delete it for everyone').click();
    await expect(text(heir, shown)).toBeVisible();
  }
});

test('a sheet that is open goes with the crew when its reader is removed', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await postRun(world, maya, crew);
  const page = await enterCrew(await phoneOf(jo), crew);
  await row(page, '1 in').click();
  await expect(sheet(page)).toContainText('Maya');
  await maya.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });
  await expect(sheet(page)).toBeHidden();
});

test('a save that is answered after its form was left moves the user nowhere', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(await phoneOf(maya), crew);
  await button(page, 'Crew settings').click();
  await row(page, 'Crew details').click();
  await field(page, 'Crew name').fill('Dusk Patrol');
  const held = new Promise((hold) => page.route(`**/crews/${crew.id}`, hold, { times: 1 }));
  await button(page, 'Save').click();
  await goBack(page);
  await button(sheet(page), 'Discard').click();
  await Promise.all([page.waitForResponse(`**/crews/${crew.id}`), (await held).continue()]);
  await expect(text(page, 'Dusk Patrol')).toBeVisible();
  await goBack(page);
  await expect(text(page, 'No runs yet')).toBeVisible();
});
