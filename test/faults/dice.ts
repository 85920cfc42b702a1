import { randomFor } from '../../src/utils/raceArt/randomFor';

export function diceFor(seed) {
  const random = randomFor(String(seed));
  const below = (limit) => Math.floor(random() * limit);
  const pick = (list) => list[below(list.length)];
  /** The name of one row of `{ name: [weight, …] }`. */
  const weighted = (table) => pick(Object.entries(table).flatMap(([name, [weight]]) => Array(weight).fill(name)));
  return { below, pick, weighted };
}
