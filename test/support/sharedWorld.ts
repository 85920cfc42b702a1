import { afterAll, beforeAll } from 'vitest';
import { startWorld } from './world';

/** One world for the tests of a file. It is filled in before the first of them runs. */
export function sharedWorld(options = undefined) {
  const world = {};
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  afterAll(() => world.stop?.());
  return world;
}
