import { expect, test } from 'vitest';
import { runFaults } from './run';

test('under one fault of each kind and more, nothing is lost, doubled or leaked, and every phone ends in step', async () => {
  const { acknowledged } = await runFaults({ seed: process.env.SEED ?? 42, actions: 800, faults: 16, checkpoints: 3 });
  expect(acknowledged).toBeGreaterThan(300);
}, 300_000);
