import { DAY_MS, type RaceDraft } from '@chatpace/contract';
import { raceDateIn, yearIn } from './date';
import { impliedDistance, MARATHON_KM, statedDistances } from './distance';
import { eventsIn } from './eventData';
import { kindOfRace } from './kind';
import { placeOnPage } from './location';
import { pageParts } from './pageParts';
import { anyOf, isParticular, labelled, NAME_WORD, RACE_WORD } from './words';

const SPORT = anyOf`run runners? running riders? cycl\w+ \w*marat[hoó]\S+ parkrun \w+athlon \w*lauf trail \d+_?km?`;
/** Races that have a lap but no distance. */
const OPEN_ENDED = anyOf`backyard_ultra last_\w+_standing \d+.hour_(?:race|run|ultra)`;
const SITE_WORDS = /^(?:home(?: ?page)?$|welcome(?: to(?: the)?|!?$)|(?:the )?official (?:web)?site(?: of(?: the)?)?)/i;

/** Titles join a name to slogans and menu words. The name is the first part that sounds like a race. */
function nameAmong(titles: string[]) {
  const parts = titles
    .flatMap((title) => title.split(/ [-•·»/] |: | ?\| ?/))
    .map((part) => part.replace(SITE_WORDS, '').trim())
    .filter(isParticular);
  return parts.find((part) => NAME_WORD.test(part)) ?? parts[0] ?? '';
}

function distanceAmong(name: string, texts: string[]) {
  const offered = texts.flatMap(statedDistances);
  // A marathon's page also lists its fun runs.
  const marathon = offered.find((km) => Math.abs(km - MARATHON_KM) < 0.3) ?? offered.find((km) => km >= 10);
  return statedDistances(name)[0] ?? (impliedDistance(name) === MARATHON_KM ? marathon : offered[0]) ?? null;
}

/** Reads a race's page: its event data first, then its title, description and visible text. Null if it is no race. */
export function draftFromPage(html: string, today: string): RaceDraft | null {
  const { linkedData, titles, heading, description, text } = pageParts(html);
  const events = eventsIn(linkedData);
  const event = events.find((each) => NAME_WORD.test(each.name)) ?? events[0];
  const name = event?.name || nameAmong([...titles, heading]);
  const details = event?.description || description;
  const about = [name, ...titles, heading, details].join('\n');
  const everything = `${about}\n${text}`;
  if (!SPORT.test(everything) || !(NAME_WORD.test(about) || RACE_WORD.test(text.slice(0, 500)))) return null;

  const hints = { today, year: yearIn([heading, name, ...titles].join(' ')) };
  const declared = raceDateIn(`${event?.startDate.replace(/T\d.*/, '') ?? ''}|\n${about}`, hints);
  const shown = raceDateIn(labelled(text, 'date|when|day'), hints) ?? raceDateIn(text, hints);
  // Organisers update what visitors see, and forget the metadata of an earlier year.
  const stale = declared && shown && declared < today && declared.slice(0, 4) < shown.slice(0, 4);
  // A start time in UTC can fall on the day before or after the local one.
  const shifted =
    shown && event?.startDate.endsWith('Z') && Math.abs(Date.parse(declared ?? '') - Date.parse(shown)) === DAY_MS;
  const date = stale || shifted ? shown : (declared ?? shown);

  const distanceKm = OPEN_ENDED.test(about + text.slice(0, 500))
    ? null
    : distanceAmong(name, [labelled(text, 'distances?'), about, text]);
  if (!date && !distanceKm && !RACE_WORD.test(name)) return null;
  if (!distanceKm && !RACE_WORD.test(everything)) return null;

  const location = event?.location ? placeOnPage('', event.location) || event.location : placeOnPage(about, text);
  const current = stale ? name.replace(declared.slice(0, 4), '').trim() : name;
  return { name: current, kind: kindOfRace(about, distanceKm, text), date, location, distanceKm, details };
}
