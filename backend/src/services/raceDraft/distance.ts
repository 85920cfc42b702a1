import { LIMITS } from '@chatpace/contract';
import { anyOf, HALF } from './words';

export const MARATHON_KM = 42.195;
const HALF_KM = MARATHON_KM / 2;
const MILE_KM = 1.609344;

export const FIGURE =
  /(?<![\w.:$£€#])(\d{1,5}(?:[.,]\d{1,4})?)[ -]?(kms?|k|kil[oó]m[eè]t\p{L}+|milers?|miles?|mi|m)(?![\p{L}\d])/giu;
const HALF_MARATHON = anyOf`${HALF} hm 13\.1 (?:1/2|semi|media|meia|mezza|halb|halve).?marat\S+`;
const FULL = anyOf`full.marathon the_full 26\.2 42[.,](?:2|195)`;
const MARATHON = anyOf`(?<!(?:ultra|quarter|mini).)marat(?:h?ona?|ón)`;
const PARKRUN = anyOf`(?<!junior_)parkrun`;

/** Words that make a figure money, a climb, a lap, a point on the course or the way there. */
const DECOY_BEFORE =
  /\b(?:every|each|the (?:first|last|final)|within|gain|elevation|climb|ascent|vert|(?:rais|sav)(?:ed?|ing))\W{1,3}$/i;
const DECOY_AFTER =
  /^(?:\+(?! ?\d)| ?(?:of )?(?:d\+|(?:climb\w*|gain|vert|elev\w*|ascent|f(?:ee)?t|away|every|per|laps?|mark|pace|runners|followers|(?:north|south|east|west)\w* of)\b))/i;

const TRAVEL = /^\s[\w .]{0,25}\b(?:airport|railway|drive from)\b/i;

function kilometres(figure: string, unit: string) {
  // A lone "m" is miles in "50m", a track race in "5000m", and otherwise a climb.
  const value = Number(figure.replace(unit === 'm' ? /[.,](?=\d{3})/ : /,(?=\d00$)/, '').replace(',', '.'));
  if (unit === 'm' && value > 100) return value === 5000 || value === 10_000 ? value / 1000 : 0;
  const km = unit.startsWith('k') ? value : value * MILE_KM;
  return [MARATHON_KM, HALF_KM].find((exact) => Math.abs(exact - km) < 0.05) ?? Number(km.toFixed(3));
}

const SPELLED = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const withDigits = (text: string) =>
  text.replace(/\b[a-z]{3,5}(?=[ -](?:mile|km?\b))/gi, (word) => `${SPELLED.indexOf(word.toLowerCase()) + 1 || word}`);

/** Each race distance that a text states, in the order of the text. */
export function statedDistances(written: string) {
  const text = withDigits(written);
  const figures = [...text.matchAll(FIGURE)].flatMap(({ 0: whole, 1: figure = '', 2: unit = '', index: at }) => {
    const after = text.slice(at + whole.length);
    const decoy = DECOY_BEFORE.test(text.slice(0, at).slice(-20)) || DECOY_AFTER.test(after) || TRAVEL.test(after);
    return decoy ? [] : [{ at, km: kilometres(figure, unit.toLowerCase()) }];
  });
  return [...figures, { at: text.search(HALF_MARATHON), km: HALF_KM }, { at: text.search(FULL), km: MARATHON_KM }]
    .filter(({ at, km }) => at >= 0 && km >= 1 && km <= LIMITS.distanceKm)
    .sort((a, b) => a.at - b.at)
    .map(({ km }) => km);
}

/** The distance that a word suggests. A stated one beats it, since some "marathons" are 10 km. */
export function impliedDistance(text: string) {
  if (PARKRUN.test(text)) return 5;
  return MARATHON.test(text) ? MARATHON_KM : null;
}
