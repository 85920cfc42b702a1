import type { Box } from './layouts';
import { randomFor } from './randomFor';

// Each gives SVG path data, so that many small shapes cost a phone one view.

export const repeated = (count: number, shape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => shape(index)).join('');

export const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

export const star = (x: number, y: number) =>
  `M${x} ${y - 6}l1.6 4 4.4 .3-3.4 2.8 1.1 4.3-3.7-2.4-3.7 2.4 1.1-4.3-3.4-2.8 4.4-.3z`;

export function barcode(raceId: string, { x, y, width, height }: Box) {
  const random = randomFor(`${raceId} barcode`);
  const bar = (at: number, thickness: number) => `M${x + at} ${y}h${thickness}v${height}h${-thickness}z`;
  let bars = bar(width - 1, 1);
  for (let at = 0; at < width - 2; at += Math.ceil(random() * 2)) {
    const thickness = Math.min(Math.ceil(random() ** 2 * 3), width - 2 - at);
    bars += bar(at, thickness);
    at += thickness;
  }
  return bars;
}

/** Short strokes strewn over a square, where a stamp's ink didn't take. */
export function flecks(seed: string, count: number, side: number, length: number) {
  const random = randomFor(seed);
  const upTo = (most: number) => (random() * most).toFixed(1);
  return repeated(count, () => `M${upTo(side)} ${upTo(side)}l${upTo(length)} ${upTo(-length / 2)}`);
}
