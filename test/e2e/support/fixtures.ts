import { test as base, expect } from '@playwright/test';
import { openBrowserPhone, startBrowserWorld } from './browserPhone';

export { expect };

export const test = base.extend({
  worldOptions: [{}, { option: true }],

  async world({ worldOptions }, provide) {
    const world = await startBrowserWorld(worldOptions);
    await provide(world);
    await world.stop();
  },

  /** Opens phones. An uncaught error in any of them fails the test. */
  async phoneOf({ browser, world }, provide) {
    const pages = [];
    await provide(async (person, settings) => {
      const page = await openBrowserPhone({ browser, appUrl: process.env.APP_URL, world }, person, settings);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pages.flatMap((page) => page.errors)).toEqual([]);
  },
});
