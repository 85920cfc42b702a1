import { disc, flat, INK, ORANGE, outlined, put, stroke, WHITE } from './svg';

/** Where a limb bends and where it ends, from the middle of the body, and how far its shoe is turned. */
export type Limb = [bendX: number, bendY: number, x: number, y: number, turn?: number];

/** A sine that goes round once as `t` goes from 0 to 1. */
export const wave = (t: number) => Math.sin(t * 2 * Math.PI);

const EYES = stroke('M1-3v4M17-3v4', 5.5);
const GRIN = stroke('M1 9h16a8 8 0 0 1-16 0z', 2.5, INK, INK) + flat('M5 16q4-5 8 0q-4 3-8 0', '#FBB6D4');

const FACES = {
  glad: EYES + stroke('M2 10q7 7 14 0', 3),
  keen: EYES + GRIN,
  thrilled: stroke('M-3 1q4-7 8 0M13 1q4-7 8 0', 3) + GRIN,
  alarmed: stroke(disc(0, 0, 7) + disc(17, 0, 7), 2, INK, WHITE) + stroke('M-2 0h.1M15 0h.1M9 14v3', 6),
  straining: stroke('M-3-4l7 3-7 4M21-4l-7 3 7 4', 3) + stroke('M1 9h16v7H1zM6 9v7M12 9v7', 2, INK, WHITE),
  spent:
    stroke('M-3-4l7 7m0-7-7 7M14-4l7 7m0-7-7 7M1 11h16', 3) + stroke('M8 11v5a4 4 0 0 0 8 0v-5z', 2, INK, '#FBB6D4'),
  asleep: stroke('M-3-1q4 5 8 0M13-1q4 5 8 0', 3) + flat(disc(9, 12, 3)),
  cool: stroke('M-26-4H27v4a7 7 0 0 1-15 0v-4H7v4a7 7 0 0 1-15 0v-4', 3, INK, INK) + stroke('M3 14q8 5 14-1', 3),
};

export interface Pose {
  face: keyof typeof FACES;
  /** The left one, then the right one. */
  arms?: [Limb, Limb];
  legs?: [Limb, Limb];
  fill?: string;
}

const limb = (from: string, [bendX, bendY, x, y]: Limb) => stroke(`M${from}Q${bendX} ${bendY} ${x} ${y}`, 5);

const arm = (to: Limb, side: number) => limb(side ? '26 6' : '-26 6', to) + outlined(disc(to[2], to[3], 6), WHITE);

const leg = (to: Limb, side: number) =>
  limb(side ? '7 24' : '-5 24', to) + put(to[2], to[3], outlined('M-6-4h9q2 3 7 4t4 6H-6z', WHITE), to[4]);

/** A speech bubble in a sweatband, facing right. Standing, its soles are 58 below the origin. */
export const mascot = ({ face, arms, legs, fill = ORANGE }: Pose) =>
  [
    ...(legs?.map(leg) ?? []),
    ...(arms?.map(arm) ?? []),
    outlined('M-4-29h8a27 27 0 0 1 0 55h-12q-6 0-10-3l-16 5 6-16a27 27 0 0 1 24-41z', fill),
    outlined('M-24-20h48l6 9h-60z', WHITE),
    FACES[face],
  ].join('');

export const STANDING: [Limb, Limb] = [
  [-10, 38, -12, 51],
  [12, 38, 11, 51],
];

/** Arms and legs through one whole stride. */
export function running(t: number): Pick<Pose, 'arms' | 'legs'> {
  const step = (at: number): Limb => {
    const [reach, lift] = [wave(at), Math.max(0, wave(at + 0.25))];
    return [10 + 20 * reach + 14 * lift, 42 - 10 * lift - 10 * reach, 30 * reach, 49 - 14 * lift, 15 - 50 * reach];
  };
  const swing = wave(t);
  return {
    legs: [step(t), step(t + 0.5)],
    arms: [
      [-50, -6 + 6 * swing, -48, 12 + 9 * swing],
      [44, 22, 48, 2 + 11 * swing],
    ],
  };
}

/** Both arms up, by `reach` from 0 to 1. */
export const cheering = (reach: number): [Limb, Limb] => [
  [-48, 2, -52 + 6 * reach, -14 - 18 * reach],
  [48, 2, 52 - 6 * reach, -14 - 18 * reach],
];
