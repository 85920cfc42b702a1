import type { RaceKind } from '@chatpace/contract';
import { randomFor } from './randomFor';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const box = (x: number, y: number, width: number, height: number): Box => ({ x, y, width, height });

/** Every card is drawn this wide, and scaled to its place. */
export const CARD_WIDTH = 320;

/** The stamp's ink stays within a circle this wide, so no tilt takes it out of its box. */
export const STAMP_SIDE = 108;

const stampAt = (x: number, y: number) => box(x, y, STAMP_SIDE, STAMP_SIDE);

export const layouts = {
  trail: {
    height: 224,
    name: box(20, 38, 182, 104),
    date: box(12, 196, 124, 18),
    place: box(136, 190, 172, 30),
    stamp: stampAt(203, 77),
  },
  road: {
    height: 222,
    name: box(34, 6, 252, 48),
    date: box(30, 196, 122, 18),
    place: box(152, 190, 138, 30),
    stamp: stampAt(204, 68),
  },
  local5k: {
    height: 156,
    name: box(16, 33, 182, 70),
    date: box(16, 114, 182, 17),
    place: box(16, 131, 182, 16),
    stamp: stampAt(210, 28),
  },
} satisfies Record<RaceKind, { height: number } & Record<'name' | 'date' | 'place' | 'stamp', Box>>;

/** In degrees. Never level, as no hand stamps level. */
export function stampTilt(raceId: string) {
  const random = randomFor(`${raceId} tilt`);
  return Math.round(5 + random() * 11) * (random() < 0.7 ? -1 : 1);
}
