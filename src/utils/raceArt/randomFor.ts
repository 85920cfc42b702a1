import { seedOf } from '../seedOf';

/** Numbers from 0 to 1, in the same order for the same text on every phone. */
export function randomFor(text: string) {
  let state = seedOf(text);
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}
