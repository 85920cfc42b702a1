import { DAY_MS, MINUTE_MS } from '@chatpace/contract';
import { crewOf, postRun, uploadPhoto } from '../support/things';
import { expect, test } from './support/fixtures';
import {
  button,
  enterCrew,
  field,
  goBack,
  goOffline,
  goOnline,
  message,
  openTab,
  row,
  send,
  text,
} from './support/moves';
import { countRenders } from './support/renders';

const list = (page) => page.getByTestId('messages');
const line = (page, number) => list(page).getByText(`Line ${number}.`);
const divider = (page) => message(page, 'New messages');
const jumpButton = (page) => row(page, 'Jump to latest');
const topOf = async (target) => (await target.boundingBox()).y;
const WHOLLY = { ratio: 0.99 };

/** Numbered lines of mixed heights. Resolves to the last. */
async function chatter(person, crew, from, to) {
  let last;
  for (let number = from; number <= to; number++)
    last = await person.say(crew.id, `Line ${number}.${' Up the hill and down again.'.repeat((number * 7) % 5)}`);
  return last;
}

/** A crew in which Maya has read all of Jo's lines. */
async function crewWithHistory(world, count) {
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  const last = await chatter(jo, crew, 1, count);
  if (last) await (await maya.connect()).ask({ type: 'read', conversationId: crew.id, seq: last.seq });
  return [crew, maya, jo];
}

/** Scrolls a little at a time until `isThere`, and lets the list come to rest. */
async function scrollUntil(page, step, isThere) {
  const scroll = (pixels, frames) =>
    list(page).evaluate(
      async (scroller, [pixels, frames]) => {
        scroller.scrollTop += pixels;
        while (frames--) await new Promise(requestAnimationFrame);
      },
      [pixels, frames],
    );
  while (!(await isThere())) await scroll(step, 3);
  await scroll(0, 30);
}

const scrollToTop = (page) => scrollUntil(page, -200, () => list(page).evaluate(({ scrollTop }) => scrollTop === 0));
const scrollUpTo = (page, target) =>
  scrollUntil(page, -200, async () => (await target.isVisible()) && (await topOf(target)) > (await topOf(list(page))));

/** Notes, frame by frame, each height on the screen at which these words are drawn. Gives a function that tells them. */
async function trace(page, words) {
  const heights = await page.evaluateHandle((words) => {
    const seen = new Set();
    function look() {
      const path = `//*[@data-testid="messages"]//*[@dir][starts-with(., "${words}")]`;
      const found = document.evaluate(path, document).iterateNext();
      if (found?.checkVisibility({ opacityProperty: true })) seen.add(Math.round(found.getBoundingClientRect().top));
      requestAnimationFrame(look);
    }
    look();
    return seen;
  }, words);
  return () => heights.evaluate((seen) => [...seen]);
}

async function expectDividerAbove(page, number) {
  await expect(divider(page)).toBeInViewport();
  await expect(line(page, number)).toBeInViewport(WHOLLY);
  await expect(line(page, number - 1)).not.toBeInViewport();
}

test('a chat that is read opens at its end, without a jump', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewWithHistory(world, 70);
  const page = await enterCrew(await phoneOf(maya), crew);
  const heights = await trace(page, 'Line 70.');
  await openTab(page, 'Chat');
  await expect(line(page, 70)).toBeInViewport(WHOLLY);
  await expect(line(page, 65)).toBeInViewport();
  await expect(divider(page)).toBeHidden();
  await expect(jumpButton(page)).toBeHidden();
  expect(await heights()).toHaveLength(1);
});

for (const [read, unread] of [
  [0, 30],
  [60, 30],
  [60, 130],
]) {
  test(`a chat with ${read} read and ${unread} unread opens at the first unread, without a jump`, async ({
    phoneOf,
    world,
  }) => {
    const [crew, maya, jo] = await crewWithHistory(world, read);
    await chatter(jo, crew, read + 1, read + unread);
    const page = await enterCrew(await phoneOf(maya), crew);
    const heights = await trace(page, 'New messages');
    await openTab(page, 'Chat');
    await expectDividerAbove(page, read + 1);
    await expect(jumpButton(page)).toHaveAccessibleName(/, 1?2\d new$/);
    expect(await heights()).toHaveLength(1);

    await jumpButton(page).click();
    await expect(line(page, read + unread)).toBeInViewport(WHOLLY);
    await expect(jumpButton(page)).toBeHidden();
  });
}

test('the divider moves to what came under another tab, or by a short or a long catch-up', async ({
  phoneOf,
  world,
}) => {
  const [crew, maya, jo] = await crewWithHistory(world, 20);
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await expect(line(page, 20)).toBeInViewport();
  await openTab(page, 'Board');
  await chatter(jo, crew, 21, 40);
  await openTab(page, 'Chat, 20 unread');
  await expectDividerAbove(page, 21);
  await expect(jumpButton(page)).toHaveAccessibleName(/, 1\d new$/);

  for (const [from, to] of [
    [41, 60],
    [61, 280],
  ]) {
    await jumpButton(page).click();
    await expect(line(page, from - 1)).toBeInViewport(WHOLLY);
    await goOffline(page);
    await chatter(jo, crew, from, to);
    await goOnline(page);
    await expectDividerAbove(page, from);
  }
});

test('a catch-up that lands after the chat has opened leaves the divider in view', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewWithHistory(world, 20);
  await chatter(jo, crew, 21, 22);
  const page = await enterCrew(await phoneOf(maya), crew);
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('Line 21.'));
  await goOffline(page);
  await chatter(jo, crew, 23, 50);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route(/\/changes/, (route) => answered.then(() => route.continue()));
  await goOnline(page);

  await openTab(page, 'Chat');
  await expect(divider(page)).toBeInViewport();
  answer();
  await expectDividerAbove(page, 21);
  await expect(jumpButton(page)).toHaveAccessibleName(/, 2\d new$/);
});

test('a tap on a quote goes to its message, pages back', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewOf(world, 'Maya');
  const quoted = await chatter(maya, crew, 1, 20);
  await chatter(maya, crew, 21, 130);
  await maya.say(crew.id, 'As I said', { replyToId: quoted.id });
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await row(list(page), 'Line 20.').click();
  await expect(line(page, 21)).toBeInViewport(WHOLLY);
  await expect(line(page, 19)).not.toBeInViewport();
  await jumpButton(page).click();
  await expect(message(page, 'As I said')).toBeInViewport(WHOLLY);
});

test('days are separated, and a person’s messages within five minutes share one heading', async ({
  phoneOf,
  world,
}) => {
  const noon = new Date().setUTCHours(12, 0, 0, 0);
  world.clock.set(noon - DAY_MS);
  const [crew, maya, jo] = await crewOf(world, 'Maya', 'Jo');
  await jo.say(crew.id, 'One');
  world.clock.set(noon);
  await jo.say(crew.id, 'Two');
  await jo.say(crew.id, 'Three');
  world.clock.set(noon + 10 * MINUTE_MS);
  await jo.say(crew.id, 'Four');
  const page = await phoneOf(maya);
  await page.clock.setSystemTime(noon + 20 * MINUTE_MS);
  await enterCrew(page, crew, 'Chat');

  const expected = ['Yesterday', 'Jo · 12:00', 'One', 'Today', 'Jo · 12:00', 'Two', 'Three', 'Jo · 12:10', 'Four'];
  const downwards = (all) =>
    all.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map((each) => each.textContent);
  const words = list(page).getByText(/day$|·|^(One|Two|Three|Four)$/);
  await expect.poll(() => words.evaluateAll(downwards)).toEqual(expected);
});

test('the row being read stays put while older messages of mixed heights load', async ({ phoneOf, world }) => {
  const [crew, maya] = await crewWithHistory(world, 110);
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await expect(line(page, 110)).toBeInViewport();
  const asked = new Promise((resolve) => page.route(/before=/, resolve, { times: 1 }));
  await scrollToTop(page);
  await expect(page.getByRole('progressbar')).toBeAttached();

  const heights = await trace(page, 'Line 63.');
  await (await asked).continue();
  await expect(line(page, 61)).toBeAttached();
  await scrollUntil(page, 0, () => page.getByRole('progressbar').isHidden());
  expect(await heights()).toHaveLength(1);

  await goOffline(page);
  await scrollToTop(page);
  await expect(row(page, 'Couldn’t load more')).toBeVisible();
  await goOnline(page);
  await row(page, 'Couldn’t load more').click();
  await scrollUpTo(page, line(page, 1));
  await expect(line(page, 1)).toBeInViewport();
});

test('the list stays at its end as messages, reactions and the input bar grow', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewWithHistory(world, 2);
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await expect(text(page, '2 online')).toBeVisible();
  for (let number = 3; number <= 12; number++) {
    await chatter(jo, crew, number, number);
    await expect(line(page, number)).toBeInViewport(WHOLLY);
  }
  const photo = await jo.say(crew.id, '', { kind: 'photo', photoId: (await uploadPhoto(jo)).id });
  await expect(button(page, 'Photo from Jo')).toBeInViewport(WHOLLY);

  await (await jo.connect()).ask({ type: 'reaction.set', messageId: photo.id, emoji: '🔥', on: true });
  await expect(message(page, '🔥 1')).toBeInViewport(WHOLLY);
  await field(page, 'Message').fill('One\nTwo\nThree\nFour\nFive');
  await expect(message(page, '🔥 1')).toBeInViewport(WHOLLY);
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(message(page, '🔥 1')).toBeInViewport(WHOLLY);
  await expect(jumpButton(page)).toBeHidden();

  await jo.say(crew.id, `${'Taller than the screen\n'.repeat(40)}example.com`);
  await expect(list(page).getByRole('link')).toBeInViewport();
});

test('a few unread messages stay in view when the keyboard takes room', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewWithHistory(world, 20);
  await chatter(jo, crew, 21, 25);
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await expect(divider(page)).toBeInViewport();
  await scrollUntil(page, 0, () => line(page, 25).isVisible());
  await page.setViewportSize({ width: 390, height: 450 });
  await expect(divider(page)).not.toBeInViewport();
  await expect(line(page, 25)).toBeInViewport(WHOLLY);
});

test('a reader who scrolled back is left there and told what is new, until they send', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewWithHistory(world, 40);
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await scrollUpTo(page, line(page, 20));
  await expect(jumpButton(page)).toHaveAccessibleName('Jump to latest');

  const heights = await trace(page, 'Line 21.');
  await chatter(jo, crew, 41, 43);
  await expect(jumpButton(page)).toHaveAccessibleName('Jump to latest, 3 new');
  expect(await heights()).toHaveLength(1);
  await send(page, 'Caught up');
  await expect(message(page, 'Caught up')).toBeInViewport(WHOLLY);
  await expect(jumpButton(page)).toBeHidden();
});

test('the list keeps its place under another tab and under a pushed screen', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewWithHistory(world, 45);
  await postRun(world, maya, crew);
  const page = await enterCrew(await phoneOf(maya), crew, 'Chat');
  await row(list(page), 'Bridge loop').click();
  await chatter(jo, crew, 46, 46);
  await goBack(page);
  await expect(line(page, 46)).toBeInViewport(WHOLLY);

  await scrollUpTo(page, line(page, 20));
  const heights = await trace(page, 'Line 21.');
  await button(page, 'Crew settings').click();
  await chatter(jo, crew, 47, 48);
  await goBack(page);
  await expect(line(page, 21)).toBeInViewport();
  await openTab(page, 'Board');
  await row(page, 'Bridge loop').click();
  await goBack(page);
  await openTab(page, 'Chat');
  await expect(line(page, 21)).toBeInViewport();
  await expect(jumpButton(page)).toHaveAccessibleName('Jump to latest, 2 new');
  expect(await heights()).toHaveLength(1);

  await jumpButton(page).click();
  await expect(jumpButton(page)).toBeHidden();
  await button(page, 'Crew settings').click();
  await chatter(jo, crew, 49, 70);
  await goBack(page);
  await expectDividerAbove(page, 49);
});

test('typing in the input bar renders nothing in the list', async ({ phoneOf, world }) => {
  const [crew, maya, jo] = await crewWithHistory(world, 30);
  const page = await phoneOf(maya);
  const renders = await countRenders(page, 'messages');
  await enterCrew(page, crew, 'Chat');
  await expect(text(page, '2 online')).toBeVisible();
  await expect(line(page, 30)).toBeInViewport();
  await expect.poll(renders, { intervals: [1000] }).toBe(0);

  await field(page, 'Message').pressSequentially('See you at six');
  expect(await renders()).toBe(0);
  await chatter(jo, crew, 31, 31);
  await expect.poll(renders).toBeGreaterThan(0);
});
