import type { RaceDraft } from '@chatpace/contract';
import { nearDayIn, raceDateIn, writtenDates, yearIn } from './date';
import { impliedDistance, statedDistances } from './distance';
import { kindOfRace } from './kind';
import { placeInDescription } from './location';
import { raceNameIn } from './name';
import { anyOf, labelled, MONTH, NAME_WORD, RACE_WORD, tidied } from './words';

/** Mentions of another race than the one that is meant. */
const ASIDE =
  /\b(?:(?:after|before) (?:my|our)|instead of|not the|(?:tune|warm).?up for)\b[^,.;!\n]*|\bfrom the \S+ (?=(?:down |up )?to\b)/gi;
const PAST = anyOf`was(?=_(?:on_)?$) finished completed ran raced rode did won smashed survived dnf\S* new_p[br]
  p[br]'?e?d yesterday last_(?:\w+day|week\w*)`;
const TAKING_PART = anyOf`sign(?:ed|ing)?.up regist\w+ enter(?:ed|ing) entry entries ballot lottery bib racing crewing
  pacing got_into`;
const ON_THE_MOVE = anyOf`running ran riding rode`;
const TRAINING = anyOf`easy tempo recovery intervals reps usual shakeout chatty
  (?:long|club|group|social|training)_(?:run|ride)`;
const PASTIME =
  /\b(?:movies?|films?|netflix|tv|gaming|binge|watch(?:ing)?|meetings?|shoes|at (?:mine|my place))\b|[🍿📺🎮🎬]/iu;

/** Reads a race as a runner would describe it to a friend. Null when the text is about something else. */
export function draftFromDescription(typed: string, today: string): RaceDraft | null {
  const text = tidied(typed).replace(ASIDE, '');
  const undated = writtenDates(text, today).reduceRight(
    (rest, date) => `${rest.slice(0, date.index)}|${rest.slice(date.index + date.text.trimEnd().length)}`,
    text,
  );
  const name = raceNameIn(labelled(undated, 'name|race|event')) || raceNameIn(undated);
  const hints = { today, year: yearIn(name), past: PAST.test(undated.split('|')[0] ?? '') };
  const date = raceDateIn(text, hints) ?? nearDayIn(text.replace(name, ''), hints);
  const [stated] = [labelled(text, 'distance'), name, text].flatMap(statedDistances);
  const distanceKm = stated ?? impliedDistance(text);

  const namedLikeRace = NAME_WORD.test(name) && !TRAINING.test(name);
  const titled = namedLikeRace && /\p{Lu}/u.test(name.slice(1));
  const entered = TAKING_PART.test(text) && (name || stated);
  const planned = name ? stated || (date && (namedLikeRace || ON_THE_MOVE.test(text))) : stated && MONTH.test(text);
  const isRace =
    titled || entered || (!TRAINING.test(text) && planned) || RACE_WORD.test(TRAINING.test(text) ? name : text);
  if (!isRace || !(name || date || distanceKm) || (PASTIME.test(text) && !stated && !entered)) return null;

  const location = placeInDescription(name ? undated.replace(name, '|') : undated);
  return { name, kind: kindOfRace(text, distanceKm), date, location, distanceKm, details: typed };
}
