import { api } from '@chatpace/contract';
import { devices } from '@playwright/test';
import { at, crewOf, postRun } from '../support/things';
import { expect, test } from './support/fixtures';
import { button, card, clipboard, field, signUp, text } from './support/moves';

const STORES = {
  APP_STORE_URL: 'https://stores.test/apple',
  PLAY_STORE_URL: 'https://stores.test/google?id=app.chatpace',
};
test.use({ worldOptions: { env: STORES } });

/** A phone's browser, in which the stores are answered by the test itself. */
async function browse(browser, device) {
  const context = await browser.newContext({
    userAgent: devices[device].userAgent,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await context.route('https://stores.test/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'The store' }),
  );
  return context.newPage();
}

for (const way of ['an invite link', 'the public page']) {
  async function arrive({ browser, world }, device) {
    const maya = await world.person('Maya');
    const crew = await world.crew(maya, [], { visibility: way === 'the public page' ? 'public' : 'private' });
    await postRun(world, maya, crew);
    const web = await browse(browser, device);
    await web.goto(world.url + (crew.slug ? `/c/${crew.slug}` : `/i/${crew.inviteCode}`));
    if (crew.slug) await web.getByRole('link', { name: 'Join' }).click();
    return web;
  }

  test(`check 11: from ${way}, Android goes to Google Play, and the installed app joins after sign-in`, async ({
    browser,
    world,
    phoneOf,
  }) => {
    const web = await arrive({ browser, world }, 'Pixel 7');
    await web.waitForURL(/stores\.test\/google\?id=app\.chatpace&referrer=/);
    const page = await signUp(await phoneOf(null, { query: new URL(web.url()).search.slice(1) }), world, 'Jo');
    await expect(card(page, 'Bridge loop')).toBeVisible();
    await web.close();
  });

  test(`check 11: from ${way}, an iPhone goes to the App Store, and the pasted invite joins after sign-in`, async ({
    browser,
    world,
    phoneOf,
  }) => {
    const web = await arrive({ browser, world }, 'iPhone 15');
    await expect(web.getByRole('link', { name: 'Google Play' })).toBeHidden();
    await web.getByRole('link', { name: 'App Store' }).click();
    await web.waitForURL(STORES.APP_STORE_URL);
    expect(await clipboard(web)).toMatch(/^https:\/\/chatpace\.test\/[ic]\//);

    const page = await phoneOf();
    await button(page, 'Paste invite').click();
    await expect(text(page, 'Your invite is ready')).toBeVisible();
    await expect(card(await signUp(page, world, 'Jo'), 'Bridge loop')).toBeVisible();
    await web.close();
  });
}

test('an invite opened while signed out outlasts a restart, and leads to that crew’s Board after sign-in', async ({
  phoneOf,
  world,
}) => {
  const [crew] = await crewOf(world, 'Maya');
  const page = await phoneOf(null, { query: `link=chatpace://i/${crew.inviteCode}` });
  await expect(text(page, 'Your invite is ready')).toBeVisible();
  await page.goto(process.env.APP_URL);
  await signUp(page, world, 'Jo');
  await expect(text(page, '2 members · Private')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Board', selected: true })).toBeVisible();
});

test('the link that launched the app joins once, also if it is handed over again after leaving', async ({
  phoneOf,
  world,
}) => {
  const [crew] = await crewOf(world, 'Maya');
  const jo = await world.person('Jo');
  const page = await phoneOf(jo, { query: `link=chatpace://i/${crew.inviteCode}` });
  await expect(text(page, 'No runs yet')).toBeVisible();
  await jo.call(api.removeMember, { params: { id: crew.id, userId: jo.id } });

  await page.reload();
  await button(page, 'Back to your crews')
    .or(page.getByRole('tab', { name: 'Crews' }))
    .click();
  await expect(text(page, 'Create a crew or open an invite.')).toBeVisible();
  expect(await jo.call(api.listCrews)).toEqual([]);
});

test('Join by link explains text with no invite and a dead link, and takes a bare code in any case', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const { inviteCode } = await maya.call(api.renewInvite, at(crew));
  const page = await phoneOf(await world.person('Jo'));
  await button(page, 'Join by link').click();

  for (const [typed, shown] of [
    ['hello', 'There’s no invite in that'],
    [`Come along! https://chatpace.test/i/${crew.inviteCode}.`, 'Ask for a new one'],
    [` ${inviteCode.toLowerCase()} `, 'No runs yet'],
  ]) {
    await field(page, 'Invite link or code').fill(typed);
    await button(page, 'Join crew').click();
    await expect(text(page, shown)).toBeVisible();
  }
});
