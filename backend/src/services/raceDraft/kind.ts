import type { RaceKind } from '@chatpace/contract';
import { anyOf } from './words';

const OFF_ROAD = anyOf`\w*trails? trailrun\w* fell_r\w+ (?:mountain|hill)_(?:race|run|marathon|ultra|bike)
  sky.?r(?:ace|un)\w* xc cross.country single.?track off.road gravel mtb backyard vert vertical`;
const ON_ROAD = anyOf`road paved track ride bike cycling \w*fondo sportive century \w+athlon ironman relay`;
const ULTRA = anyOf`ultra\w*`;
const MAJOR = anyOf`champs championships? nationals? international majors? elite olympic world grand_prix`;
const ULTRA_KM = 45;

/** `about` is what a race says of itself. The rest of a page counts only when it keeps speaking of trails. */
export function kindOfRace(about: string, distanceKm: number | null, rest = ''): RaceKind {
  const mentions = (words: RegExp) => rest.split(words).length - 1;
  const ultra = (ULTRA.test(about) || (distanceKm ?? 0) >= ULTRA_KM) && !ON_ROAD.test(about);
  if (OFF_ROAD.test(about) || ultra || mentions(OFF_ROAD) > mentions(ON_ROAD) + 2) return 'trail';
  return distanceKm && Math.abs(distanceKm - 5) < 0.1 && !MAJOR.test(about) ? 'local5k' : 'road';
}
