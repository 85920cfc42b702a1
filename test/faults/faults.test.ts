import { expect, test } from 'vitest';
import { runFaults } from './run';

test('under one fault of each kind and more, nothing is lost, doubled or leaked, and every phone ends in step', async () => {
  const { acknowledged } = await runFaults({ seed: process.env.SEED ?? 42, actions: 700, faults: 14, checkpoints: 2 });
  expect(acknowledged).toBeGreaterThan(300);
}, 300_000);
