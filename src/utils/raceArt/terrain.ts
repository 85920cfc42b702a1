import { contours } from 'd3-contour';
import { createNoise2D } from 'simplex-noise';
import { box, layouts } from './layouts';
import { randomFor } from './randomFor';

/** The part of a postcard that the land fills. */
export const MAP = box(7, 7, 306, 180);

const CELL = 9;
// The grid reaches past the map on every side, so the edges that close its contours are never seen.
const COLUMNS = Math.ceil(MAP.width / CELL) + 3;
const ROWS = Math.ceil(MAP.height / CELL) + 3;
const LEVELS = 14;
const COURSE_BENDS = 12;
const KEPT_TERRAINS = 60;

interface Point {
  x: number;
  y: number;
}

/** A curve through the midpoints of a line's segments. Each `t` implies its control point, which halves the path. */
function curve(points: Point[]) {
  // Halves in whole tenths make every midpoint exact. A rounded one would bend all the curve after it.
  const halves = points.map(({ x, y }) => ({ x: Math.round(x * 5), y: Math.round(y * 5) }));
  const pair = (x: number, y: number) => `${x / 10} ${y / 10}`;
  const steps = halves.map((from, at) => {
    const [via, to] = [halves[at + 1], halves[at + 2]];
    if (!via || !to) return '';
    const end = pair(to.x - from.x, to.y - from.y);
    return at ? `t${end}` : `M${pair(from.x + via.x, from.y + via.y)}q${pair(via.x - from.x, via.y - from.y)} ${end}`;
  });
  return steps.join('');
}

const loop = (ring: number[][]) =>
  `${curve([...ring, ...ring.slice(1, 2)].map(([x = 0, y = 0]) => ({ x: (x - 0.5) * CELL, y: (y - 0.5) * CELL })))}z`;

function survey(raceId: string) {
  const random = randomFor(`${raceId} terrain`);
  const noise = createNoise2D(random);
  const start = { x: 26, y: Math.round(158 + random() * 12) };
  const summit = { x: Math.round(240 + random() * 40), y: Math.round(116 + random() * 30) };

  const heights = Array.from({ length: COLUMNS * ROWS }, (_, at) => {
    const [x, y] = [(at % COLUMNS) * CELL, Math.floor(at / COLUMNS) * CELL];
    const mountain = 1 / (1 + ((x - summit.x) ** 2 + (y - summit.y) ** 2) / 2600);
    const hills =
      noise(x / 170 + 0.3, y / 170 + 0.6) + 0.3 * noise(x / 68 + 9, y / 68) + 0.05 * noise(x / 40, y / 40 + 9);
    return 2 * mountain + hills * (1 - mountain ** 3);
  });
  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
  const levels = Array.from({ length: LEVELS }, (_, at) => lowest + ((highest - lowest) * (at + 1.4)) / (LEVELS + 1));
  const bands = contours().size([COLUMNS, ROWS]).thresholds(levels)(heights);

  const bends = Array.from({ length: COURSE_BENDS }, (_, at) => {
    const along = (at + 1) / (COURSE_BENDS + 1);
    const y = start.y + (summit.y - start.y) * along ** 4 + 13 * noise(at * 0.45, 20.5);
    return { x: start.x + (summit.x - start.x) * along, y };
  });

  return {
    /** Path data for the land above each level, from the shore up. */
    levels: bands.map(({ coordinates }) => coordinates.flat().map(loop).join('')),
    course: curve([start, start, ...bends, summit, summit]),
    /** The course as far as the stamp. */
    approach: curve([start, start, ...bends.filter(({ x }) => x < layouts.trail.stamp.x + CELL)]),
    start,
    summit,
  };
}

const terrains = new Map<string, ReturnType<typeof survey>>();

/** A race's own land, and a course up its mountain. Those used most recently are kept. */
export function terrainOf(raceId: string) {
  const terrain = terrains.get(raceId) ?? survey(raceId);
  terrains.delete(raceId);
  terrains.set(raceId, terrain);
  const [oldest] = terrains.keys();
  if (oldest !== undefined && terrains.size > KEPT_TERRAINS) terrains.delete(oldest);
  return terrain;
}
