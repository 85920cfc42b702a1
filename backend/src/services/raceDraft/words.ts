/** Matches any of these whole words, in any letter case. They are patterns, parted by white space; `_` is a space. */
export const anyOf = (...words: Parameters<typeof String.raw>) =>
  new RegExp(
    `\\b(?:${String.raw(...words)
      .split(/\s+/)
      .join('|')
      .replaceAll('_', ' ')})\\b`,
    'i',
  );

export const HALF = /half(?!.(?:an?|past|way|of|the|term|price|mile|hour)\b)/.source;
const RACES = `\\w{0,12}marat(?:h?on[ae]?|ón) ${HALF} hm ultra(?:trail)? (?:sky)?race parkrun trot miler (?:gran)?fondo
  sportive (?:tri|du)athlon ironman champ(?:ionship)?s championship fun_run xc cross.country time_trial criterium
  carrera corrida \\w{0,20}lauf`;
const OUTINGS = `run trails? ride walk dash relay challenge classic century tour fell gravel backyard stampede chase
  series festival miles? \\d{1,3}(?:[.,]\\d+)?_?(?:km?|mi?)`;

/** Words that by themselves say "this is a race". */
export const RACE_WORD = anyOf`${RACES}`;
/** Words that the names of races are built on. */
export const NAME_WORD = anyOf`${RACES} ${OUTINGS} (?<=[a-z]_)(?:50|[12]00)$`;
export const MONTH = anyOf`jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)?
  oct(?:ober)? nov(?:ember)? dec(?:ember)?`;
export const WEEKDAY = anyOf`(?:mon|tues|wednes|thurs|fri|satur|sun)day today tonight tomorrow yesterday`;

/** The small talk around a name or a place. */
export const FILLER = anyOf`i(?:'?m|'ve|'ll|'d)? we(?:'re)? it'?s? who'?s? you me us my our his her their a an the this
  that next last first 1st another in on at to for of from with into up about near and or but so then is are was am be
  will just finally officially maybe might gonna going got do did doing done ran running racing raced riding rode
  finished completed signed signing registered entered entering booked training thinking eyeing crewing pacing want
  wanna anyone else local little small annual full road tb[acd] p[br] bq dnf(?:'?e?d)? sub goal ok yes yay lol omg wait
  again too here please week(?:end)? month year morning all not no can'?t`;

export const VENUE = /\b(?:Park|Stadium|Hall|School|College|Square|Cent(?:er|re)|Grounds?|Junction|Road|Street)\b/;
/** One capitalised word of a place's name. */
const PLACE_WORD = /(?:(?:St|Mt|Ft)\.|\p{Lu}[\p{Ll}'][\p{L}'-]{0,30})/u.source;
/** The pattern of "Leeds", "Ann Arbor" or "Newcastle upon Tyne". */
export const PLACE = `(?<![\\p{L}'-])${PLACE_WORD}(?: (?:(?:upon|de|del|la|am) )?${PLACE_WORD}){0,3}`;

/** Whether a phrase holds a word of its own, unlike "my first half marathon" or "Sunday". */
export const isParticular = (phrase: string) =>
  phrase
    .split(' ')
    .some((word) => /\p{L}/u.test(word) && ![NAME_WORD, MONTH, WEEKDAY, FILLER].some((kind) => isWhole(kind, word)));

export const isWhole = (kind: RegExp, word: string) => kind.exec(word)?.[0] === word;

/** What follows "Label:" at the start of a line, or stands under a line that is only the label. */
export const labelled = (text: string, labels: string) =>
  new RegExp(`^[^\\w\\n]{0,4}(?:race |event )?(?:${labels})(?: ?:\\s?| - |\\n)(.+)`, 'im').exec(text)?.[1]?.trim() ??
  '';

/** One kind of space, apostrophe and dash for the patterns, and Korean dates in the Japanese form that chrono reads. */
export const tidied = (text: string) =>
  text
    .replace(/[®™\u200B\u00AD]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .replace(/[‘’]/g, "'")
    .replace(/ ?— ?/g, ' - ')
    .replace(/[–‑]/g, '-')
    .replace(/(\d)년 ?/g, '$1年')
    .replace(/(\d)월 ?(\d\d?)일/g, '$1月$2日')
    .trim();
