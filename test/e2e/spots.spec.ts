import { api } from '@chatpace/contract';
import { addSpot, at, crewOf } from '../support/things';
import { expect, test } from './support/fixtures';
import { button, enterCrew, field, row, sheet, text } from './support/moves';

test('check 7: with location denied, Use my location is disabled and the Settings hint shows', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(await phoneOf(maya), crew, 'Spots');
  await button(page, 'Add a spot').click();
  await button(page, 'Use my location').click({ force: true });

  await expect(button(page, 'Use my location')).toBeDisabled();
  await expect(text(page, 'Location is off for Chatpace. Allow it in Settings.')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();
});

test('a spot comes from the phone’s location, and a link with no coordinates says so', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(
    await phoneOf(maya, { permissions: ['geolocation'], geolocation: { latitude: 51.5, longitude: -0.12 } }),
    crew,
    'Spots',
  );
  await button(page, 'Add a spot').click();
  await field(page, 'Name').fill('Embankment');
  await field(page, 'Or paste a maps link').fill('https://maps.app.goo.gl/abc123');
  await button(page, 'Save spot').click();
  await expect(page.getByRole('alert')).toContainText([
    'Tap the map, use your location or paste a link.',
    'Link has no location.',
  ]);

  await button(page, 'Use my location').click();
  await expect(text(page, '51.50000, -0.12000')).toBeVisible();
  await button(page, 'Save spot').click();
  await expect
    .poll(() => maya.call(api.listSpots, at(crew)))
    .toMatchObject([{ name: 'Embankment', lat: 51.5, lng: -0.12 }]);
});

test('a member adds a spot by tapping the map, and edits and removes only their own', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const first = await addSpot(maya, crew);
  const spots = () => maya.call(api.listSpots, at(crew));
  const page = await enterCrew(await phoneOf(jo), crew, 'Spots');
  await page.getByRole('img', { name: 'Tap the map to add a spot' }).click({ position: { x: 300, y: 30 } });
  await field(page, 'Name').fill('North-east gate');
  await button(page, 'Save spot').click();
  await expect
    .poll(async () => (await spots()).map(({ lat, lng }) => lat > first.lat && lng > first.lng))
    .toEqual([false, true]);

  await row(page, /^Boathouse steps/).click();
  await expect(sheet(page).getByRole('button', { name: /Directions|spot/ })).toHaveCount(1);
  await button(page, 'Close').click();

  await row(page, /^North-east gate/).click();
  await row(sheet(page), 'Edit spot').click();
  await field(page, 'Note').fill('By the oak');
  await button(page, 'Save spot').click();
  await expect.poll(spots).toMatchObject([{}, { note: 'By the oak' }]);

  await row(page, /^North-east gate/).click();
  await row(sheet(page), 'Remove spot').click();
  await button(sheet(page), 'Remove').click();
  await expect.poll(spots).toEqual([first]);
});
