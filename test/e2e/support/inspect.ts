import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const CONTROLS =
  '[role=button], [role=tab], [role=radio], [role=checkbox], input:not([type=checkbox], [type=hidden]), textarea';

/** Runs in the page. A switch or a tick box is left out, because its whole row takes the tap. */
function layoutFaults(controls) {
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const scrolls = (element) =>
    element &&
    element.tagName !== 'MAIN' &&
    (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
  const faults = [];
  for (const element of [...document.querySelectorAll(`${controls}, [dir=auto], h1, p`)].filter(shown)) {
    const { width, height, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches(controls) && Math.round(Math.min(width, height)) < 44) faults.push(`small: ${name}`);
    if (right > innerWidth + 1 && !scrolls(element)) faults.push(`off the screen: ${name}`);
  }
  return faults;
}

/** Saves a picture of the screen in test-results/screens, and checks its touch areas, its width and what axe finds. */
export async function inspect(page, name) {
  await page.waitForTimeout(600);
  await page.screenshot({ path: `test-results/screens/${test.info().title.replace(/\W+/g, '-')}/${name}.png` });
  expect.soft(await page.evaluate(layoutFaults, CONTROLS), name).toEqual([]);

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}
