import { FILLER, isParticular, labelled, MONTH, PLACE, RACE_WORD, VENUE, WEEKDAY } from './words';

const STATE_CODES =
  'A[BKLRZ]|BC|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ABDEINOST]|N[BCDEHJMSVY]|O[HKNR]|PA|QC|RI|S[CDK]|T[NX]|UT|V[AT]|W[AIVY]|NSW|VIC|QLD|UK';
const STATES = `Alabama|Alaska|Arizona|Arkansas|California|Colorado|Connecticut|Delaware|Florida|Hawaii|Idaho|Illinois
Indiana|Iowa|Kansas|Kentucky|Louisiana|Maine|Maryland|Massachusetts|Michigan|Minnesota|Mississippi|Missouri|Montana
Nebraska|Nevada|New (?:Hampshire|Jersey|Mexico|York)|(?:North|South) (?:Carolina|Dakota)|Ohio|Oklahoma|Oregon
Pennsylvania|Rhode Island|Tennessee|Texas|Utah|Vermont|(?:West )?Virginia|Washington|Wisconsin|Wyoming
Alberta|British Columbia|Ontario|Quebec|England|Scotland|Wales`.replaceAll('\n', '|');

const countryNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const NATIONS = LETTERS.flatMap((first) => LETTERS.flatMap((second) => countryNames.of(first + second) ?? []));

const around = (before: string, after = '') => new RegExp(`${before}(${PLACE})${after}`, 'gmu');
const BEFORE_REGION = around('', `(?:,? (?:${STATE_CODES})|, (?:${STATES}|${NATIONS.join('|')}))\\b`);
const BEFORE_POSTCODE = around('', ',?\\s[A-Z]{1,2}\\d\\w? \\d[A-Z]{2}\\b');
const AFTER_IN = around('\\b(?:[Ii]n|en|near|out of|around|through|downtown) (?:the |downtown |central )?');
const AFTER_AT = around('(?:\\b(?:at|from) (?:the )?|@ ?)');
const AFTER_VENUE = around(`${VENUE.source}, `);
const IN_A_ROW = around('\\bof ', `, ${PLACE}`);
const ALONE = around('(?<=(?:^|[,|(•·]| -) {0,2})', ' ?(?=$|[,|).•·]|- )');
const LOWER_CASE = /(?:\bin|\|) ([\p{L}-]{3,30}(?: [\p{L}-]{3,30})??)(?= ?(?:$|[,.!|])| (?:on|this|next)\b)/gmu;

const isPlace = (phrase: string) =>
  isParticular(phrase) && ![RACE_WORD, MONTH, WEEKDAY].some((word) => word.test(phrase));

const placesAt = (text: string, ...patterns: RegExp[]) =>
  patterns.flatMap((pattern) => [...text.matchAll(pattern)].map(([, place = '']) => place)).filter(isPlace);

function labelledPlace(text: string) {
  const value = labelled(text, 'location|where|venue|city|town') || /📍\s?([\p{L}\d ,.'-]+)/u.exec(text)?.[1] || '';
  const whole = value.split(/[,|(]| - /, 1).filter((part) => part.length < 40 && isPlace(part));
  return [...placesAt(value, BEFORE_REGION, AFTER_VENUE), ...whole][0]?.trim();
}

/** The town in a description, in which a "|" stands for the race's name and for each date. */
export function placeInDescription(text: string) {
  const uncapitalised = /\p{Lu}/u.test(text.slice(1)) ? [] : placesAt(text, LOWER_CASE);
  return (
    labelledPlace(text) ??
    placesAt(text, BEFORE_REGION, AFTER_IN, AFTER_VENUE, AFTER_AT)[0] ??
    placesAt(text.slice(text.search(/[|,\n]|$/)), ALONE)[0] ??
    uncapitalised.find((place) => !FILLER.test(place)) ??
    ''
  );
}

/** The town on a page. A bare "in Leeds" counts only in its title and description. */
export function placeOnPage(about: string, text: string) {
  return (
    placesAt(about, BEFORE_REGION)[0] ??
    placesAt(text, BEFORE_REGION, BEFORE_POSTCODE)[0] ??
    placesAt(about, AFTER_IN, IN_A_ROW)[0] ??
    labelledPlace(text) ??
    placesAt(text, AFTER_VENUE)[0] ??
    ''
  );
}
