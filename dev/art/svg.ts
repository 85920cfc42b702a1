import { lightPalette } from '../../src/theme/palettes';

export const { accent: ORANGE, gold: GOLD, ink: INK, white: WHITE } = lightPalette;

export const svg = (width: number, height: number, ...parts: string[]) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${parts.join('')}</svg>\n`);

export const backdrop = (fill: string, corner = 0) =>
  `<rect width="100%" height="100%" rx="${corner}" fill="${fill}"/>`;

export const put = (x: number, y: number, part: string, turn = 0, scale = 1) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${part}</g>`;

export const mirrored = (part: string) => `<g transform="scale(-1 1)">${part}</g>`;

export const flat = (d: string, fill = INK) => `<path d="${d}" fill="${fill}"/>`;

export const stroke = (d: string, width = 4, colour = INK, fill = 'none') =>
  `<path d="${d}" fill="${fill}" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const outlined = (d: string, fill: string) => stroke(d, 3.5, INK, fill);

/** Path data for a circle. */
export const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

/** Centred on the origin. */
export const lettering = (text: string, size: number, fill = INK, weight = 900) =>
  `<text font-family="Inter" font-weight="${weight}" font-style="italic" font-size="${size}" letter-spacing="${-size / 40}" text-anchor="middle" fill="${fill}">${text}</text>`;

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
