import type { Place } from '@chatpace/contract';

/** Null off the globe, and at 0,0, which links use to mean "nowhere". */
export function placeAt(lat: number, lng: number): Place | null {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

const DECIMAL = /\d{1,3}\.\d+°?/.source;
const PRECISE = /\d{1,3}\.(?:\d{3,}°?|\d+°)/.source;
const MARKED = /\d{1,3}° ?\d\d?(?:\.\d+'?|' ?\d\d?(?:\.\d+)?"?|')/.source;
const SPACED = /\d{1,3} \d\d?(?:\.\d{3,}| \d\d?\.\d+)/.source;
const ANY = `-?(?:${MARKED}|${DECIMAL}|${/\d{1,3}(?:(?:[ :]\d\d?){1,2}(?:\.\d+)?|°)/.source})`;

const pairOf = (half: string, gap = '[ ,;/]{1,3}') => `(${half})${gap}(${half})`;
const inProse = (pair: string) => new RegExp(`(?:^|[^\\w.°-])${pair}(?![\\w°]|\\.\\d)`, 'i');

/** Among other words, two numbers need compass letters, degree marks or three decimals to count as a place. */
const PAIRS = [
  inProse(pairOf(`[NSEW] ?${ANY}`, '[ ,;/]{0,3}')),
  inProse(pairOf(`${ANY} ?[NSEW]`, '[ ,;/]{0,3}')),
  ...[MARKED, SPACED, PRECISE].map((form) => inProse(pairOf(`-?${form}(?: ?[NSEW]\\b)?`))),
  new RegExp(`^[([]?${pairOf(`-?${DECIMAL}`)}[)\\]]?$`),
];

function degreesOf(half: string) {
  const [degrees = NaN, minutes = 0, seconds = 0] = half.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds > 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (/[-SW]/i.test(half) ? -1 : 1);
}

const withPlainMarks = (text: string) =>
  text
    .replace(/[\s+]+/g, ' ')
    .replace(/[−–‐‑]/g, '-')
    .replace(/ ?(?:[°º˚]|deg\b)/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/\blat(?:itude)?[ ":=]+(-?[\d.]+)(?![\d.]|°? ?[NS]\b|° ?\d)/gi, 'N$1')
    .replace(/"?\b(?:lng|lon|long|longitude)[ ":=]+(-?[\d.]+)(?![\d.]|°? ?[EW]\b|° ?\d)/gi, 'E$1')
    .replace(/\b(?:lng|lon|long|longitude)[ :=]+/gi, '');

/** A comma before exactly three digits separates thousands, unless a mark or a compass letter follows. */
const withDecimalPoints = (text: string) => text.replace(/(\d+),(?!\d{3}(?![\d°'"]| ?[NSEW]))(\d+)/g, '$1.$2');

function findPair(text: string) {
  for (const pattern of PAIRS) {
    const [, first, second] = pattern.exec(text) ?? [];
    if (!first || !second) continue;
    const [lat, lng] = /[EW]/i.test(first) ? [second, first] : [first, second];
    return /[EW]/i.test(lat) || /[NS]/i.test(lng) ? null : placeAt(degreesOf(lat), degreesOf(lng));
  }
  return null;
}

/** The coordinates written in a text: as decimals, as degrees and minutes, or with seconds too. */
export function readCoordinateText(written: string): Place | null {
  const text = withPlainMarks(written);
  return findPair(/\d\.\d+,\d/.test(text) ? text : withDecimalPoints(text));
}
