// Fails if one of the given source maps shows that its build holds code that is not for shipping.
import { readFileSync } from 'node:fs';

// Metro writes "/dev/a.ts", from the project's root, and esbuild writes "../../dev/a.ts", from the map.
const NOT_FOR_SHIPPING = /^[./]*(dev|test|bench)\//;
const OURS = /^[./]*contract\//;

for (const map of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(map, 'utf8'));
  if (!sources.some((source) => OURS.test(source))) throw new Error(`${map} names its sources in an unknown way.`);
  const strays = sources.filter((source) => NOT_FOR_SHIPPING.test(source));
  console.log(`${map}: ${strays.length > 0 ? `must not hold ${strays.join(', ')}` : 'holds only shipped code'}`);
  if (strays.length > 0) process.exitCode = 1;
}
