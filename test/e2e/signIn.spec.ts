import { api } from '@chatpace/contract';
import { at, crewOf, postRun } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  choice,
  clipboard,
  enterCrew,
  field,
  goOffline,
  openTab,
  row,
  send,
  sheet,
  signUp,
  text,
} from './support/moves';

test('check 1: a second member taps Join on the chat card, and shows under In on the Board', async ({
  phoneOf,
  world,
}) => {
  const maya = await signUp(await phoneOf(), world, 'Maya');
  await expect(text(maya, 'Create a crew or open an invite.')).toBeVisible();
  await button(maya, 'Create crew').click();
  await field(maya, 'Crew name').fill('Dawn Patrol');
  await button(maya, 'Create crew').click();
  await expect(text(maya, 'No runs yet. Post the first one.')).toBeVisible();
  await button(maya, 'Invite').click();
  await expect(text(maya, 'Copied')).toBeVisible();
  const invitation = await clipboard(maya);

  await button(maya, 'New run').click();
  await field(maya, 'Title').fill('Bridge loop');
  await choice(maya, 'Tomorrow').click();
  await button(maya, 'Post run').click();

  const jo = await signUp(await phoneOf(), world, 'Jo');
  await button(jo, 'Join by link').click();
  await field(jo, 'Invite link or code').fill(invitation);
  await button(jo, 'Join crew').click();
  await openTab(jo, 'Chat');
  await button(card(jo, 'Bridge loop'), 'Join').click();

  await expect(button(jo, 'You’re in')).toBeVisible();
  await expect(card(maya, 'Bridge loop').getByRole('img', { name: '2 in: Maya, Jo' })).toBeVisible();
});

test('a bad email and a wrong code are explained, and a new code can be sent', async ({ phoneOf, world }) => {
  const page = await phoneOf();
  await field(page, 'Email').fill('maya');
  await button(page, 'Email me a code').click();
  await expect(text(page, 'That doesn’t look like an email address.')).toBeVisible();
  await field(page, 'Email').fill('maya@chatpace.test');
  await button(page, 'Email me a code').click();

  await expect(field(page, 'Code')).toHaveAttribute('autocomplete', 'one-time-code');
  await field(page, 'Code').fill(world.mailbox.codeFor('maya@chatpace.test') === '000000' ? '111 111' : '000 000');
  await expect(text(page, 'That code isn’t right')).toBeVisible();
  await button(page, 'Send a new code').click();
  await expect(field(page, 'Code')).toBeEmpty();
  await field(page, 'Code').fill(world.mailbox.codeFor('maya@chatpace.test'));
  await expect(button(page, 'Terms')).toBeVisible();
});

test('a sign-in that was ended elsewhere signs the app out', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(await phoneOf(maya), crew);
  await maya.call(api.signOut);
  await expect(field(page, 'Email')).toBeVisible();
});

test('a write that the server forbids shows "Not allowed", and is kept until it is discarded', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await postRun(world, jo, crew);
  const page = await enterCrew(await phoneOf(maya), crew);
  await row(page, 'Bridge loop').click();
  await button(page, 'More').click();
  await row(sheet(page), 'Edit run').click();
  await field(page, 'Details').fill('Two laps');
  await maya.call(api.updateCrew, at(crew, { ownerId: jo.id }));
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(/Not allowed.*Two laps/);
  await button(page, 'Discard').click();
  await expect(text(page, 'Two laps')).toBeHidden();
});

test('a request with no answer for 15 s shows a banner that can retry', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(await phoneOf(maya), crew, 'Members');
  await page.route('**/past-runs*', () => undefined);
  await openTab(page, 'Past runs');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The server is taking too long.', { timeout: 40_000 });

  await page.route('**/past-runs*', (route) => route.continue());
  await button(page.getByRole('alert'), 'Retry').dispatchEvent('click');
  await expect(text(page, 'No past runs yet.')).toBeVisible();
});

test('signing out warns of what is unsent, and the next user sees nothing of the first', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await goOffline(page);
  await send(page, 'still here');
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await row(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 change hasn’t been sent yet');
  await button(sheet(page), 'Sign out').click();

  page.link.up();
  await signUp(page, world, 'Noor');
  await expect(text(page, 'Create a crew or open an invite.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...sessionStorage }))).not.toMatch(/Maya|Dawn Patrol|still here/);
});

test('a screen that would crash shows the error screen, and can start again', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(await phoneOf(maya), crew, 'Members');
  await page.route('**/past-runs*', (route) => route.fulfill({ json: { runs: [{ id: 'broken' }], next: null } }));
  await openTab(page, 'Past runs');
  await button(page, 'Start again').click();
  await expect(text(page, 'No runs yet. Post the first one.')).toBeVisible();
});
