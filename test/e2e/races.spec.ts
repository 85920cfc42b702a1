import { api } from '@chatpace/contract';
import { publicPageFetcher } from '../../backend/src/core/pageFetcher';
import { addRace, at, crewOf } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  choice,
  enterCrew,
  field,
  goBack,
  goOffline,
  goOnline,
  openTab,
  pickMore,
  row,
  sheet,
  text,
} from './support/moves';

test.use({ worldOptions: { parts: { fetchPage: publicPageFetcher({ alsoAllow: ['127.0.0.1'] }) } } });

const NAME = 'Cinder Ridge Ultra';
const art = (page, name) => page.getByRole('img', { name });

async function setStatus(page, status) {
  await row(page, 'Your status').click();
  await choice(sheet(page), status).click();
}

test('check 4: "Only me" hides a race from the crew and leaves the placeholder, also on a phone that was offline', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo, sam] = await crewOf(world, 'Maya', 'Jo', 'Sam');
  await addRace(maya, { crewIds: [crew.id] });
  const [owner, live, away] = await Promise.all(
    [maya, jo, sam].map(async (person) => enterCrew(await phoneOf(person), crew, 'Chat')),
  );
  await button(card(live, NAME), 'Join').click();
  await expect(card(away, NAME)).toContainText('2 running');
  await goOffline(away);

  await art(owner, NAME).click();
  await pickMore(owner, 'Edit race');
  await owner.getByRole('checkbox', { name: 'Only me' }).click();
  await button(owner, 'Save race').click();
  await expect(button(owner, 'More')).toBeVisible();
  await goBack(owner);
  await expect(text(live, 'Race no longer shared')).toBeVisible();
  await goOnline(away);

  for (const page of [owner, away]) await expect(text(page, 'Race no longer shared')).toBeVisible();
  await openTab(live, 'Races');
  await expect(text(live, 'No races yet.')).toBeVisible();
});

test('check 5: finishing a past trail race stamps its postcard, live for the crew', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await jo.call(
    api.setRaceStatus,
    at(await addRace(maya, { date: '2024-09-10', distanceKm: 50, crewIds: [crew.id] }), { status: 'crewing' }),
  );
  const watcher = await enterCrew(await phoneOf(jo), crew, 'Races');
  const page = await enterCrew(await phoneOf(maya), crew, 'Races');
  const stampOn = (phone) => card(phone, NAME).getByTestId('race-postcard').getByTestId('race-stamp');
  await expect(card(watcher, NAME)).toContainText(/1 running.*Crewing/);
  await expect(stampOn(watcher)).toBeHidden();

  await setStatus(page, 'Finished');
  for (const phone of [page, watcher]) await expect(stampOn(phone)).toBeVisible();
  await expect(watcher.getByTestId('finisher-mark')).toBeVisible();

  await art(page, NAME).click();
  await button(page, 'Add your time').click();
  await field(page, 'Your time').fill('6.21');
  await button(page, 'Save 6:21:00').click();
  await expect(art(watcher, 'Finished in 6:21:00')).toBeVisible();
  await setStatus(page, 'DNF');
  await expect(stampOn(watcher)).toBeHidden();
});

test('the list follows a finished race to Done, and its stamp waits until it is in view', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await addRace(maya, { date: world.clock.in(0).slice(0, 10), crewIds: [crew.id] });
  for (const name of ['A', 'B', 'C']) await addRace(jo, { name, crewIds: [crew.id] });
  const watcher = await enterCrew(await phoneOf(jo), crew, 'Races');
  const page = await enterCrew(await phoneOf(maya), crew, 'Races');
  await expect(card(watcher, NAME)).toBeInViewport();

  await row(card(page, NAME), 'Your status').click();
  await choice(sheet(page), 'Finished').click();
  await expect(page.getByTestId('race-stamp')).toBeInViewport({ ratio: 1 });
  await expect(card(watcher, NAME)).toContainText('1 finished');
  await expect(watcher.getByTestId('race-stamp')).toHaveCount(0);
  await card(watcher, NAME).scrollIntoViewIfNeeded();
  await expect(watcher.getByTestId('race-stamp')).toBeInViewport({ ratio: 1 });
});

test('check 6: a link with no race on it gives the error and an empty form, and saves nothing', async ({
  phoneOf,
  world,
}) => {
  const maya = await world.person('Maya');
  const page = await phoneOf(maya);
  await openTab(page, 'Races');
  await button(page, 'Add race').click();
  await field(page, 'Link or description').fill(`${world.url}/robots.txt`);
  await button(page, 'Fill it in for me').click();

  await expect(text(page, "Couldn't read that race; fill it in yourself")).toBeVisible();
  for (const name of ['Name', 'Location', 'Distance in km', 'Link']) await expect(field(page, name)).toBeEmpty();
  expect(await maya.call(api.listRaces)).toEqual([]);
});

test('a draft is checked in the form with a live preview, and is saved only by the user', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const year = new Date().getFullYear() + 1;
  const page = await enterCrew(await phoneOf(maya), crew, 'Races');
  await button(page, 'Add race').click();
  await field(page, 'Link or description').fill(`Harbour Half Marathon, 14 March ${year} in Bristol`);
  await button(page, 'Fill it in for me').click();
  await expect(art(page, /bib, Harbour Half Marathon, .*14 Mar.*Bristol, 21.1 km/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: crew.name })).toBeChecked();
  expect(await maya.call(api.listRaces)).toEqual([]);

  await choice(page, 'Local 5K').click();
  await expect(art(page, 'ticket stub')).toBeVisible();
  await field(page, 'Link').fill('harbour.test/half');
  await setStatus(page, 'Finished');
  await button(page, 'Save race').click();
  await expect(card(page, 'Harbour Half Marathon')).toContainText('Stamp appears on race day');
  await expect
    .poll(() => maya.call(api.listRaces))
    .toMatchObject([{ kind: 'local5k', sourceUrl: 'https://harbour.test/half', stamped: false }]);

  await art(page, 'ticket stub').click();
  await pickMore(page, 'Delete race');
  await button(page.getByRole('dialog', { name: 'Delete this race?' }), 'Delete race').click();
  await expect.poll(() => maya.call(api.listRaces)).toEqual([]);
});

test('a race dated 10 September is on the 10th in Los Angeles, also after an edit', async ({ phoneOf, world }) => {
  const maya = await world.person('Maya', { timeZone: 'America/Los_Angeles', units: 'mi' });
  const race = await addRace(maya, { date: '2031-09-10', distanceKm: 42.195 });
  const page = await phoneOf(maya);
  await openTab(page, 'Races');
  await art(page, 'Wed 10 Sep 2031').click();
  await pickMore(page, 'Edit race');
  await field(page, 'Name').fill('Renamed');
  await button(page, 'Save race').click();
  await expect
    .poll(() => maya.call(api.getRace, at(race)))
    .toMatchObject({ name: 'Renamed', date: '2031-09-10', distanceKm: 42.195 });
});

test('a race sent in a direct message shows only to someone who may see it', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const race = await addRace(maya);
  const [page, reader] = [await phoneOf(maya), await phoneOf(jo)];
  await openTab(page, 'Races');
  await art(page, NAME).click();
  await pickMore(page, 'Send in a message');
  await button(sheet(page), 'Jo').click();
  await expect(card(page, NAME)).toBeVisible();

  await openTab(reader, 'Messages, 1 unread');
  await row(reader, 'Maya').click();
  await expect(text(reader, 'Race no longer shared')).toBeVisible();
  await maya.call(api.updateRace, at(race, { crewIds: [crew.id] }));
  await expect(card(reader, NAME)).toBeVisible();
});
