import sharp from 'sharp';
import type { Scene } from './scenes';
import { backdrop, flat, lettering, put, svg, WHITE } from './svg';

const FRAMES = 10;
const FRAME_MS = 70;
const GROUND = 138;

/** One loop of a scene, over its title. It starts halfway, where a still of it reads best. */
export async function animate(
  { sky, draw }: Scene,
  { title, width, height }: { title: string; width: number; height: number },
) {
  const caption =
    flat(`M0 ${GROUND}H${width}V${height}H0z`) + put(width / 2, GROUND + 31, lettering(title.toUpperCase(), 27, WHITE));
  const frames = await Promise.all(
    Array.from({ length: FRAMES }, (_, frame) =>
      sharp(svg(width, height, backdrop(sky), draw((frame / FRAMES + 0.5) % 1), caption)).toBuffer(),
    ),
  );
  return sharp(frames, { join: { animated: true } })
    .gif({ delay: frames.map(() => FRAME_MS), colours: 32, dither: 0, effort: 10, interFrameMaxError: 6 })
    .toBuffer();
}
