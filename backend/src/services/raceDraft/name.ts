import { anyOf, FILLER, isParticular, isWhole, MONTH, NAME_WORD, VENUE, WEEKDAY } from './words';

const CLAUSE_END = /[^\p{L}\p{M}\d '&/.,-]|(?<!\b(?:St|Mt|Ft|Dr|[A-Z]))[.,](?!\d)|,(?!\d)| [/-] /u;
/** Small words inside a name, as in "Race to the Stones". */
const JOINER = anyOf`of the to for and de du des del la di van n`;
const SURFACE = anyOf`road mountain hill fun night`;

const isCapital = (word = '') => /^(?:[\p{Lu}\p{Lo}\d&]|'n|[dl]'\p{Lu})/u.test(word);
const isNameWord = (word = '') => isWhole(NAME_WORD, word) || isWhole(SURFACE, word);
const isFiller = (word = '') => isWhole(FILLER, word) && !isNameWord(word);
const isTime = (word = '') => isWhole(MONTH, word) || isWhole(WEEKDAY, word);

/** The unbroken runs of words that pass `belongs`, each with the word before it. */
function phrases(text: string, belongs: (word: string, at: number, words: string[]) => boolean) {
  return text.split(CLAUSE_END).flatMap((clause) => {
    const runs = [{ after: '', words: [] as string[] }];
    clause
      .trim()
      .split(' ')
      .forEach((word, at, all) => {
        const words = runs.at(-1)?.words ?? [];
        const opens = !isFiller(word) || (at > 0 && isCapital(word) && isCapital(all[at + 1]) && /\p{Ll}/u.test(word));
        const ends = isTime(word) && !isCapital(all[at + 1]);
        if (belongs(word, at, all) && !ends && (words.length || opens)) words.push(word);
        else runs.push({ after: word, words: [] });
      });
    return runs.map(({ after, words }) => ({ after, name: words.join(' ') })).filter(({ name }) => isParticular(name));
  });
}

function isInTitle(word: string, at: number, words: string[]) {
  // A sentence starts with a capital whatever its first word is: "Tackling the Bath Half".
  if (at === 0 && /\w{3}(?:ing|ed)$/.test(word) && isFiller(words[1])) return false;
  if (isWhole(JOINER, word)) return isCapital(words.slice(at, at + 3).find((next) => !isWhole(JOINER, next)));
  if (isFiller(word) && !/^\p{Lu}\p{Ll}/u.test(word)) return false;
  return isCapital(word) || (isNameWord(word) && (isCapital(words[at - 1]) || isNameWord(words[at - 1])));
}

/** Best a title with a word like "Half" in it, then the same in lower case, then any title that is no place. */
export function raceNameIn(text: string) {
  const titles = phrases(text, isInTitle);
  const other = titles.find(({ after, name }) => !/^(?:in|near|with|from|of)$/i.test(after) && !VENUE.test(name));
  const lowerCase = phrases(text, (word) => !isFiller(word))
    .filter(({ after }) => !/^(?:an?|my)$/i.test(after))
    .map(({ name }) => name.split(' '))
    .map((words) => words.slice(0, words.findLastIndex(isNameWord) + 1).join(' '))
    .find((name) => isParticular(name) && !(other && text.indexOf(other.name) < text.indexOf(name)));
  return (
    titles.find(({ name }) => NAME_WORD.test(name))?.name ??
    lowerCase ??
    /\bparkrun\b/i.exec(text)?.[0] ??
    other?.name ??
    ''
  );
}
