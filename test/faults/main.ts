import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runFaults } from './run';

const Count = z.coerce.number().int().positive();
const Options = z.object({
  seed: z.string().default(String(Date.now())),
  actions: Count.default(5000),
  faults: Count.optional(),
  checkpoints: Count.optional(),
});
const options = Object.fromEntries(Object.keys(Options.shape).map((name) => [name, { type: 'string' }]));
const {
  seed,
  actions,
  faults = Math.ceil(actions / 50),
  checkpoints = Math.ceil(actions / 250),
} = Options.parse(parseArgs({ options }).values);

function printCounts(names) {
  const counts = {};
  for (const name of names) counts[name] = (counts[name] ?? 0) + 1;
  console.table(counts);
}

const onCheckpoint = (acted, struck) =>
  console.log(`${Math.round(process.uptime())} s: in step after ${acted} actions and ${struck} faults`);

console.log(`Seed ${seed}: ${actions} actions, ${faults} faults, ${checkpoints} checkpoints`);
runFaults({ seed, actions, faults, checkpoints, onCheckpoint }).then(({ acted, struck, acknowledged, events }) => {
  printCounts(acted);
  printCounts(struck);
  console.log(`Passed, with ${acknowledged} writes acknowledged and ${events} frames received.`);
});
