import { expect } from '@playwright/test';

// What people do with the app, and where they look.

export const button = (within, name) => within.getByRole('button', { name, exact: true });
/** A list row, whose name goes on after its title. */
export const row = (within, title) => within.getByRole('button', { name: title });
export const choice = (within, name) => within.getByRole('radio', { name: new RegExp(`^${name}`) });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const card = (page, name) => page.getByRole('article', { name, exact: true });
export const sheet = (page) => page.getByRole('dialog');
/** Text on the screen that is on top. */
export const text = (page, words) =>
  page.getByText(words).and(page.locator(':not([aria-hidden=true], [aria-hidden=true] *)')).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const goBack = (page) => button(page, 'Back').click();
export const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

export async function enterCrew(page, crew, tab = undefined) {
  await row(page, crew.name).click();
  if (tab) await openTab(page, tab);
  return page;
}

/** Picks from the sheet behind the "More" button. */
export async function pickMore(page, title) {
  await button(page, 'More').click();
  await row(sheet(page), title).click();
}

export async function signUp(page, world, name) {
  const email = `${name.toLowerCase()}@chatpace.test`;
  await field(page, 'Email').fill(` ${name}@Chatpace.test`);
  await button(page, 'Email me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(`Your Chatpace code is ${world.mailbox.codeFor(email)}. It works for 10 minutes.`);
  await field(page, 'Your name').fill(name);
  await button(page, 'Continue').click();
  return page;
}

export async function send(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

export const message = (page, words) => page.getByTestId('messages').getByText(words, { exact: true });

/** Long-presses a message, and gives its sheet. */
export async function hold(target) {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  await expect(sheet(page)).toBeVisible();
  await page.mouse.up();
  return sheet(page);
}

export async function pickPhoto(page, control, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function goOffline(page) {
  page.link.down();
  await expect(text(page, /^Offline\./)).toBeVisible();
}

export async function goOnline(page) {
  page.link.up();
  await expect(text(page, /^Offline\./)).toBeHidden({ timeout: 40_000 });
}

/** The cards' names from top to bottom. A recycling list keeps them in another order in the page. */
export const cardOrder = (page) =>
  page
    .getByRole('article')
    .evaluateAll((cards) =>
      cards.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map((each) => each.ariaLabel),
    );
