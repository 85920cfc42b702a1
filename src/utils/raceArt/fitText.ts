import type { Box } from './layouts';

export const LINE_HEIGHT = 1.15;

/** About 9 px on the narrowest card. */
const SMALLEST = 12;

/** What a reader sees as one character: a flag, or a letter or emoji with all that joins it. Hermes has no Segmenter. */
const GLYPH = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u1160-\u11FF\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/** A line may end after a space or a hyphen, and anywhere in Chinese and Japanese. */
const WORD = /[^ \u3040-\u9FFF-]*[\u3040-\u9FFF-]? ?/g;

/** SVG text can't be measured before it is drawn. These widths, in ems, allow for the widest heavy system fonts. */
const WIDTHS: [RegExp, number][] = [
  [/^[ÆŒЖШЩЫЮ\u2190-\u2BFF\u{1F000}-\u{1FFFF}]|\uFE0F/u, 1.4],
  [/^ /, 0.28],
  [/^[ijl.,:;'’!|]/, 0.36],
  [/^[frtI()/-]/, 0.48],
  [/^[cesz]/, 0.6],
  [/^[mw]/, 0.98],
  [/^[a-z]/, 0.66],
  [/^[\dEFJLSTZ]/, 0.7],
  [/^[MW]/, 1.13],
  [/^[A-Z]/, 0.82],
];

const glyphsOf = (text: string): string[] => text.match(GLYPH) ?? [];

function glyphWidth(glyph: string) {
  const baseFirst = glyph.normalize('NFD');
  return WIDTHS.find(([pattern]) => pattern.test(baseFirst))?.[1] ?? 1.02;
}

/** In ems, as is `tracking`. */
export const widthOf = (text: string, tracking = 0) =>
  glyphsOf(text).reduce((sum, glyph) => sum + glyphWidth(glyph) + tracking, 0);

/** A piece that stays on one line, and its width without and with the space after it. */
interface Piece {
  text: string;
  width: number;
  advance: number;
}

function wrap(pieces: Piece[], room: number) {
  const lines: string[] = [];
  let used = Infinity;
  for (const { text, width, advance } of pieces) {
    const fits = used + width <= room;
    lines.push(fits ? `${lines.pop()}${text}` : text);
    used = (fits ? used : 0) + advance;
  }
  return lines;
}

function cutShort(text: string, room: number, tracking: number) {
  let used = widthOf('…', tracking);
  const kept = glyphsOf(text).filter((glyph) => (used += widthOf(glyph, tracking)) <= room);
  return `${kept.join('').replace(/[ ,]+$/, '')}…`;
}

/** The largest size at which the text fits its box, and its lines. What the smallest size can't hold ends in "…". */
export function fitText(text: string, { width, height }: Box, largest: number, tracking = 0) {
  const mostRoom = width / SMALLEST;
  const pieces = (text.trim().replace(/\s+/g, ' ').match(WORD) ?? [])
    .filter(Boolean)
    .flatMap((word) => (widthOf(word.trimEnd(), tracking) > mostRoom ? glyphsOf(word) : word))
    .map((piece) => ({ text: piece, width: widthOf(piece.trimEnd(), tracking), advance: widthOf(piece, tracking) }));
  const rowsAt = (size: number) => Math.floor(height / (size * LINE_HEIGHT));
  const fitsAt = (size: number) =>
    pieces.every((piece) => piece.width <= width / size) && wrap(pieces, width / size).length <= rowsAt(size);

  let size = largest;
  while (size > SMALLEST && !fitsAt(size)) size--;

  const lines = wrap(pieces, width / size);
  if (lines.length > rowsAt(size)) lines.push(cutShort(lines.splice(rowsAt(size) - 1).join(''), mostRoom, tracking));
  return { size, lines: lines.map((line) => line.trim()) };
}
