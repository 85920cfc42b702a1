import { faceColours } from '../../src/theme/palettes';
import { cheering, mascot, running, STANDING, wave, type Limb, type Pose } from './mascot';
import * as prop from './props';
import { disc, flat, GOLD, lettering, mirrored, ORANGE, outlined, put, stroke, times, WHITE } from './svg';

const [YELLOW, SKY, LILAC, MINT, PEACH, PINK, LIME, AQUA] = faceColours;

export interface Scene {
  sky: string;
  /** The picture above the ground, as `t` goes from 0 to 1. */
  draw: (t: number) => string;
}

/** From 0 up to 1 and back. */
const hop = (t: number) => Math.abs(wave(t / 2));

const runner = (x: number, t: number, pose: Pose, lean = 8) =>
  put(x, 80 - 7 * hop(2 * t + 0.5), mascot({ ...running(t + 0.25), ...pose }), lean);

const pedalling = (t: number): Limb => [30, 30 + 8 * wave(t), 6 + 10 * wave(t + 0.25), 57 + 10 * wave(t)];

function highFiver(t: number, fill: string) {
  const arms: [Limb, Limb] = [
    [-46, 4, -44, 20],
    [50, 4, 38 + 12 * hop(t), -22 - 16 * hop(t)],
  ];
  return put(
    -66 + 10 * hop(t),
    80 - 10 * hop(t),
    mascot({ face: hop(t) > 0.8 ? 'thrilled' : 'glad', arms, legs: STANDING, fill }),
  );
}

/** By the ids of the GIF catalogue. */
export const scenes: Record<string, Scene> = {
  'lets-go': { sky: YELLOW, draw: (t) => prop.wind(t) + runner(120, t, { face: 'keen' }, 12) },
  coffee: {
    sky: AQUA,
    draw: (t) =>
      put(170, 110, prop.mug(t)) +
      put(72, 80 - 12 * hop(t), mascot({ face: 'keen', legs: STANDING, arms: cheering(hop(t)) })),
  },
  'high-five': {
    sky: LILAC,
    draw: (t) =>
      put(120, 0, highFiver(t, ORANGE) + mirrored(highFiver(t, GOLD))) +
      (hop(t) > 0.8 ? put(120, 32, prop.burst(8 + 20 * t)) : ''),
  },
  'on-my-way': {
    sky: MINT,
    draw: (t) =>
      prop.wind(t) +
      put(
        196,
        130 - 16 * hop(t),
        outlined('M0 0C-42-48-16-62 0-62S42-48 0 0z', WHITE) + outlined(disc(0, -40, 8), ORANGE),
      ) +
      runner(90, t, { face: 'glad' }),
  },
  'running-late': {
    sky: PINK,
    draw: (t) =>
      put(44, 92 - 22 * hop(t), prop.alarmClock(t), 0, 1.3) +
      put(132, 40, prop.sweat(t)) +
      runner(162, 2 * t, { face: 'alarmed' }, 16),
  },
  'im-in': {
    sky: LIME,
    draw: (t) =>
      put(182, 62, outlined(disc(0, 0, 28), WHITE) + stroke('M-13 1l9 9 17-19', 7), 8 * wave(t), 1 + hop(t) / 8) +
      put(
        80,
        80 - 8 * hop(t),
        mascot({
          face: 'keen',
          legs: STANDING,
          arms: [
            [-50, -6, -44 + 9 * wave(2 * t), -50],
            [52, 12, 34, 24],
          ],
        }),
      ),
  },
  'new-pb': {
    sky: SKY,
    draw: (t) =>
      prop.confetti(t) +
      put(
        104,
        80 - 6 * hop(t),
        put(55, -16 - 6 * hop(t), prop.trophy, 8 + 6 * wave(t)) +
          mascot({ face: 'thrilled', legs: STANDING, arms: cheering(hop(t) / 3) }),
      ),
  },
  hills: {
    sky: PEACH,
    draw: (t) =>
      flat('M-10 140 50 44l30 40 50-66 90 122z', '#FFD3BB') +
      put(128, 114, flat('M-150 0h300v90h-300z') + times(5, (n) => flat(disc(170 - (n + t) * 70, 1, 5))), -20) +
      put(84, 30, prop.sweat(t)) +
      put(0, -17, runner(112, t, { face: 'straining' }, -10)),
  },
  'rain-or-shine': {
    sky: '#7DB9F0',
    draw: (t) =>
      put(200, 36, outlined(disc(0, 0, 15), GOLD) + prop.burst(22), t * 45) +
      prop.rain(t) +
      runner(106, t, { face: 'thrilled' }),
  },
  'rest-day': {
    sky: MINT,
    draw: (t) =>
      stroke('M14 140V52M226 140V52', 7) +
      put(
        92,
        72 + 3 * wave(t),
        mascot({
          face: 'cool',
          arms: [
            [-56, -14, -28, -26],
            [50, -20, 24, -30],
          ],
          legs: [
            [50, 50, 84, 36, -60],
            [56, 0, 72, 14 + 5 * wave(2 * t), -50],
          ],
        }),
        -18,
      ) +
      outlined(`M14 60Q110 ${128 + 6 * wave(t)} 226 60Q110 ${186 + 6 * wave(t)} 14 60z`, WHITE),
  },
  'dead-legs': {
    sky: LILAC,
    draw: (t) =>
      times(3, (n) =>
        put(
          120 + 34 * wave((t + n) / 3),
          30 + 8 * wave((t + n) / 3 + 0.25),
          flat('M0-10 3-3 10 0 3 3 0 10-3 3-10 0-3-3z', WHITE),
        ),
      ) +
      put(
        120 + 7 * wave(t),
        78,
        mascot({
          face: 'spent',
          arms: [
            [-44, 8, -46, 38],
            [42, 8, 44, 38],
          ],
          legs: [
            [-14 - 22 * wave(2 * t), 40, -20 - 7 * wave(t), 53],
            [14 + 22 * wave(2 * t), 40, 18 - 7 * wave(t), 53],
          ],
        }),
      ),
  },
  'finish-line': {
    sky: YELLOW,
    draw: (t) =>
      prop.confetti(t) +
      put(182, 138, prop.chequeredFlag(t)) +
      runner(96, t, { face: 'thrilled', arms: cheering(hop(2 * t)) }, -4),
  },
  'you-got-this': {
    sky: PINK,
    draw(t) {
      const arms: [Limb, Limb] = [cheering(2 * hop(t) - 1)[0], cheering(2 * hop(t + 0.5) - 1)[1]];
      const pompom = times(9, (n) => put(0, 0, outlined(disc(11, 0, 6), GOLD), n * 40)) + flat(disc(0, 0, 13), GOLD);
      const pompoms = arms.map(([, , x, y]) => put(x, y, pompom, t * 80)).join('');
      return prop.rays(t) + put(120, 80 - 5 * hop(2 * t), mascot({ face: 'keen', legs: STANDING, arms }) + pompoms);
    },
  },
  'ride-on': {
    sky: AQUA,
    draw: (t) =>
      prop.wind(t) +
      put(116, 114, prop.bicycle(t)) +
      put(
        110,
        50 + wave(2 * t),
        mascot({
          face: 'cool',
          legs: [pedalling(t), pedalling(t + 0.5)],
          arms: [
            [-48, 2, -48 + 5 * wave(t), -20],
            [40, 4, 48, 16],
          ],
        }),
        5,
      ),
  },
  snooze: {
    sky: '#9FA8F5',
    draw: (t) =>
      outlined('M14 108q-4-22 18-22h40v40H30q-18 0-16-18z', WHITE) +
      put(62, 90, mascot({ face: 'asleep' }), -24) +
      outlined(`M36 138q0-20 34-24C100 ${84 + 6 * wave(t)} 166 ${84 + 6 * wave(t)} 166 138z`, GOLD) +
      put(102, 68, prop.snores(t)) +
      put(202, 113 - 5 * hop(3 * t), prop.alarmClock(t)),
  },
  'one-more-lap': {
    sky: LIME,
    draw: (t) =>
      prop.wind(t) +
      put(
        192,
        140,
        stroke('M0 0v-60', 5) + outlined('M-27-104h54v46h-54z', WHITE) + put(-1, -69, lettering('+1', 34)),
        5 * wave(t),
      ) +
      put(62, 42, prop.sweat(t)) +
      runner(88, t, { face: 'straining' }, 14),
  },
};
