import { api, DAY_MS, HOUR_MS } from '@chatpace/contract';
import { addSpot, at, crewOf, postRun, rsvp, uploadPhoto } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  cardOrder,
  choice,
  clipboard,
  enterCrew,
  field,
  goBack,
  goOffline,
  goOnline,
  hold,
  message,
  openTab,
  pickMore,
  row,
  sheet,
  text,
} from './support/moves';

test('check 2: the run that is one day out stands above the one three days out', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  await postRun(world, maya, crew, { title: 'Three days', startsAt: world.clock.in(3 * DAY_MS) });
  await postRun(world, maya, crew, { title: 'One day', startsAt: world.clock.in(DAY_MS) });
  const page = await enterCrew(await phoneOf(maya), crew);

  await expect.poll(() => cardOrder(page)).toEqual(['One day', 'Three days']);
  await expect(card(page, 'One day')).toContainText(/Next run.*in 24 h.*Spot to be announced/);
});

test('check 3: a run that started four hours ago is off the Board, and under Past runs with its thread', async ({
  phoneOf,
  world,
}) => {
  world.clock.advance(-5 * HOUR_MS);
  const [crew, maya] = await crewOf(world, 'Maya');
  const run = await postRun(world, maya, crew, { title: 'Early one', startsAt: world.clock.in(HOUR_MS) });
  await postRun(world, maya, crew, { title: 'Late one', startsAt: world.clock.in(4 * HOUR_MS) });
  await maya.say(run.id, 'What a sunrise');
  await maya.say(run.id, '', { kind: 'photo', photoId: (await uploadPhoto(maya)).id });
  world.clock.advance(5 * HOUR_MS);
  await world.tick();

  const page = await enterCrew(await phoneOf(maya), crew);
  await expect(card(page, 'Late one')).toContainText('Happening now');
  await expect(card(page, 'Early one')).toBeHidden();
  await openTab(page, 'Members');
  await openTab(page, 'Past runs');
  await row(page, 'Early one').click();
  await openTab(page, 'Thread');
  await expect(message(page, 'What a sunrise')).toBeVisible();
  await openTab(page, 'Photos');
  await expect(button(page, 'Photo from Maya').locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('check 8: Add to details appends a thread message, for the run’s creator only', async ({ phoneOf, world }) => {
  const [crew, , jo, sam] = await crewOf(world, 'Maya', 'Jo', 'Sam');
  await sam.say((await postRun(world, jo, crew, { details: 'Two loops.' })).id, 'Bring lights');
  async function sheetOf(person) {
    const page = await enterCrew(await phoneOf(person), crew);
    await row(page, 'Bridge loop').click();
    await openTab(page, 'Thread');
    return hold(message(page, 'Bring lights'));
  }
  await expect(row(await sheetOf(sam), 'Add to details')).toBeHidden();

  const actions = await sheetOf(jo);
  await row(actions, 'Add to details').click();
  await openTab(actions.page(), 'Details');
  await expect.poll(() => text(actions.page(), 'Two loops.').textContent()).toBe('Two loops.\n\n— Sam: Bring lights');
  await expect
    .poll(async () => (await sam.call(api.getBoard, at(crew)))[0].details)
    .toBe('Two loops.\n\n— Sam: Bring lights');
});

test('with no connection the app opens on the Board, and an RSVP outlasts a restart and is written once', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const run = await postRun(world, maya, crew, { spotId: (await addSpot(maya, crew)).id });
  await maya.say(run.id, 'Gate is open');
  const page = await enterCrew(await phoneOf(jo), crew);
  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...sessionStorage }))).toContain('Gate is open');
  const writes = [];
  page.on(
    'response',
    (response) =>
      response.request().method() === 'PUT' && response.url().endsWith('/rsvp') && writes.push(response.status()),
  );

  page.link.down();
  await page.reload();
  await choice(page, 'In').click();
  await page.reload();
  await expect(choice(page, 'In, Waiting to send')).toBeChecked();
  await row(page, 'Bridge loop').click();
  await expect(text(page, '45.46470, -122.66270')).toBeVisible();
  await openTab(page, 'Thread');
  await expect(message(page, 'Gate is open')).toBeVisible();
  await goBack(page);

  await goOnline(page);
  await expect(choice(page, 'In$')).toBeChecked();
  expect(writes).toEqual([200]);
  expect((await maya.call(api.getRun, at(run))).rsvps).toContainEqual({ userId: jo.id, status: 'in' });
});

test('an RSVP to a run that was cancelled meanwhile is dropped, with the reason', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const run = await postRun(world, maya, crew);
  const page = await enterCrew(await phoneOf(jo), crew);
  await expect(card(page, 'Bridge loop')).toBeVisible();
  await goOffline(page);
  await choice(page, 'In').click();
  await maya.call(api.cancelRun, at(run, {}));
  page.link.up();
  await expect(text(page, 'This run was cancelled.')).toBeVisible();
});

test('the run form shows errors beside fields, adds a spot without losing anything, and posts a weekly ride', async ({
  phoneOf,
  world,
}) => {
  const [owner, jo] = [
    await world.person('Maya', { timeZone: 'Asia/Seoul' }),
    await world.person('Jo', { units: 'mi' }),
  ];
  const crew = await world.crew(owner, [jo]);
  const page = await enterCrew(await phoneOf(jo), crew);
  await expect(text(page, 'No runs yet')).toBeVisible();
  await button(page, 'New run').click();
  await choice(page, 'Ride').click();
  await page.getByLabel('Start day').fill('2020-01-01');
  await field(page, 'Distance in mi').fill('far');
  await button(page, 'Post ride').click();
  await expect(page.getByRole('alert')).toContainText([
    'Fill this in.',
    'That time has already passed.',
    'Type a distance like 8 or 8.5.',
  ]);

  await field(page, 'Title').fill('Coffee ride');
  await choice(page, 'Tomorrow').click();
  await choice(page, '18:30').click();
  await expect(text(page, 'Seoul time · 9:30 your time')).toBeVisible();
  await field(page, 'Distance in mi').fill(' 8,5 ');
  await page.getByRole('switch', { name: 'Repeat weekly' }).check();
  await row(page, 'Spot:').click();
  await row(sheet(page), 'Add a spot').click();
  await field(page, 'Name').fill('The café');
  await field(page, 'Or paste a maps link').fill('https://www.google.com/maps/@37.52,126.93,15z');
  await button(page, 'Save spot').click();
  await expect(button(page, 'Spot: The café')).toBeVisible();
  await goBack(page);
  await button(sheet(page), 'Keep editing').click();
  await button(page, 'Post ride').click();

  await expect.poll(() => cardOrder(page)).toEqual(['Coffee ride', 'Coffee ride']);
  await expect(card(page, 'Coffee ride').filter({ hasText: 'Next ride' })).toContainText(
    /18:30.*8\.5 mi.*Weekly.*9:30 your time.*The café/,
  );
  expect((await owner.call(api.getBoard, at(crew)))[0]).toMatchObject({
    startsAt: expect.stringContaining('T09:30'),
    spot: { lat: 37.52 },
  });
  await openTab(page, 'Chat');
  await expect(text(page, 'You posted a ride')).toBeVisible();
});

test('an edit and a cancellation reach the chat card and the Board live', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await rsvp(jo, await postRun(world, maya, crew, { weekly: true }), 'considering');
  const reader = await enterCrew(await phoneOf(jo), crew, 'Chat');
  const page = await enterCrew(await phoneOf(maya), crew);
  await row(page.getByRole('article').filter({ hasText: 'Next run' }), 'Bridge loop').click();

  await pickMore(page, 'Edit run');
  await field(page, 'Title').fill('Hill loop');
  await button(page, 'Save').click();
  await expect(card(reader, 'Hill loop')).toBeVisible();

  await pickMore(page, 'Cancel run');
  await field(page, 'Reason').fill('Ice');
  await choice(page, 'This and later ones').click();
  await button(page, 'Cancel run').click();
  await expect(card(reader, 'Hill loop')).toContainText('Cancelled · Ice');
  await openTab(reader, 'Board');
  await expect(row(reader, /\w{3} \d+ cancelled: Hill loop · Ice/)).toBeVisible();
  await expect(text(reader, 'No runs yet')).toBeVisible();

  await pickMore(page, 'Post again');
  await button(page, 'Post run').click();
  await expect(card(reader, 'Hill loop')).toContainText('in 9 days');
});

test('a shared link opens the run for a member, and Directions opens a map at its spot', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await postRun(world, maya, crew, { spotId: (await addSpot(maya, crew)).id });
  const sharer = await enterCrew(await phoneOf(maya), crew);
  await row(sharer, 'Bridge loop').click();
  await pickMore(sharer, 'Share');
  await expect.poll(() => clipboard(sharer)).toMatch(/^Bridge loop · .* · Boathouse steps\n/);

  const page = await phoneOf(jo, { query: `link=${(await clipboard(sharer)).split('\n')[1]}` });
  await expect(text(page, 'Posted by Maya')).toBeVisible();
  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await button(page, 'Directions').click();
  expect(await page.evaluate(() => window.opened)).toContain('destination=45.464700,-122.662700');
});

test('a queued run that the server refuses can be mended', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const page = await enterCrew(await phoneOf(maya), crew);
  await expect(text(page, 'No runs yet')).toBeVisible();
  await goOffline(page);
  await button(page, 'New run').click();
  await field(page, 'Title').fill('Too late');
  await button(page, 'Post run').click();
  await expect(card(page, 'Too late')).toContainText('The crew hasn’t seen this yet');

  world.clock.advance(3 * DAY_MS);
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText('That time has already passed.');
  await button(page, 'Edit').click();
  await page.getByLabel('Start day').fill(world.clock.in(2 * DAY_MS).slice(0, 10));
  await button(page, 'Post run').click();
  await expect.poll(() => maya.call(api.getBoard, at(crew))).toMatchObject([{ title: 'Too late' }]);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an edit to a run that was cancelled meanwhile keeps all that was typed', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const run = await postRun(world, jo, crew);
  const page = await enterCrew(await phoneOf(jo), crew);
  await row(page, 'Bridge loop').click();
  await button(page, 'More').dblclick();
  await row(sheet(page), 'Edit run').click();
  await field(page, 'Title').fill('Hill loop');
  await field(page, 'Pace note').fill('Hard');
  await maya.call(api.cancelRun, at(run, {}));
  await button(page, 'Save').click();
  await button(page, 'Copy').click();
  await expect.poll(() => clipboard(page)).toBe('Hill loop\nHard');
});

test('the Board marks every run that is under way, and scrolls to one that was just posted', async ({
  phoneOf,
  world,
}) => {
  world.clock.advance(-2 * HOUR_MS);
  const [crew, maya] = await crewOf(world, 'Maya');
  for (const title of ['A', 'B', 'C', 'D', 'E', 'F'])
    await postRun(world, maya, crew, { title, startsAt: world.clock.in(HOUR_MS) });
  const page = await enterCrew(await phoneOf(maya), crew);
  await expect(page.getByRole('heading', { name: 'Happening now' })).toBeVisible();

  await button(page, 'New run').click();
  await field(page, 'Title').fill('Recovery');
  await button(page, 'Post run').click();
  await expect(card(page, 'Recovery')).toBeInViewport({ ratio: 0.9 });
});
