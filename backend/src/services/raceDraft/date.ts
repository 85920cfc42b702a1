import { PlainDate } from '@chatpace/contract';
import * as chrono from 'chrono-node';
import { format, parseISO, subWeeks } from 'date-fns';
import { FIGURE } from './distance';
import { anyOf, MONTH, RACE_WORD, WEEKDAY } from './words';

const LANGUAGES = [
  chrono.en.casual,
  ...[chrono.es, chrono.de, chrono.fr, chrono.pt, chrono.ja].map(({ strict }) => strict),
];
const NEAR_DAY = anyOf`${WEEKDAY.source} (?:this|next|last|on)_(?:sat|sun) this_morning`;
const FAR_DAY = anyOf`${MONTH.source} weeks? months? year the_\d\d?(?:st|nd|rd|th)(?!_annual) \d\d?/\d\d?(?!_mara)
  \d+\.\d+\.\d+`;
const DEADLINE = anyOf`clos(?:es?|ing) opens deadline early.?bird pick.?up collection expo updated posted published`;
const PAPERWORK = anyOf`registrations? entries lottery ballot prices? inscri\w+
  (?:by|before|after|until|till|since|ends)(?=_?$)`;

const ANNOUNCED = /\b(?:(?:race|event) da(?:y|te)|held on|takes? place on)(?: is)?\W{1,3}$/i;

const dayOf = (date: Date) => format(date, 'yyyy-MM-dd');
export const yearIn = (text: string) => /\b20\d\d\b(?! ?(?:m|ft)\b)/.exec(text)?.[0];

/** "May 10k" is no date. Every other character keeps its position. */
const withoutDistances = (text: string) => text.replace(FIGURE, (figure) => '|'.repeat(figure.length));

/** 3/4/2027 is in March for some, and in April for others. */
function readsTwoWays(written: string) {
  const [first = 99, second = 99] = /(?<![\d./:-])(\d\d?)[./-](\d\d?)/.exec(written)?.slice(1).map(Number) ?? [];
  return !MONTH.test(written) && first <= 12 && second <= 12 && first !== second;
}

/** Where a text names a day and a month, in the first language in which it does. */
export function writtenDates(text: string, today: string) {
  const plain = withoutDistances(text);
  for (const language of LANGUAGES) {
    const dates = language
      .parse(plain, parseISO(today))
      .filter((found) => found.start.isCertain('day') && found.start.isCertain('month') && /\d/.test(found.text))
      .filter((found) => !readsTwoWays(found.text))
      // "In 2 weeks" and "today at 9" move with the day on which they are read.
      .filter(
        (found) => language.parseDate(found.text, subWeeks(parseISO(today), 1))?.getDate() === found.date().getDate(),
      );
    if (dates.length) return dates;
  }
  return [];
}

/** Whether the words before a date, or the short line above it, make it a deadline or the like. */
function isDecoy(before: string) {
  const [line = '', above = ''] = before.slice(-120).split('\n').reverse();
  const clause = line.split(/[,;|]|[.!?] /).at(-1) ?? '';
  if (!/\p{L}/u.test(line)) return above.length < 30 && !/\d/.test(above) && DEADLINE.test(above);
  return DEADLINE.test(clause) || PAPERWORK.test(clause.split(RACE_WORD).at(-1) ?? '');
}

interface DateHints {
  today: string;
  /** For a date that is written without its year. */
  year?: string;
  past?: boolean;
}

/** The announced date, or the first that is no deadline.
 * With no year to go by, it is the next such day, or the last if `past`. */
export function raceDateIn(text: string, { today, year, past }: DateHints) {
  const dates = writtenDates(text, today).filter(({ index }) => !isDecoy(text.slice(0, index)));
  const found = dates.find(({ index }) => ANNOUNCED.test(text.slice(0, index).slice(-30))) ?? dates[0];
  if (!found) return null;
  const monthAndDay = format(found.date(), '-MM-dd');
  const thisYear = Number(today.slice(0, 4));
  const inThisYear = `${thisYear}${monthAndDay}`;
  const likelyYear = past ? thisYear - Number(inThisYear > today) : thisYear + Number(inThisYear < today);
  const hasYear = found.start.isCertain('year') && /\d{4}|\d[./-]\d\d?[./-]\d\d/.test(found.text);
  return PlainDate.safeParse(hasYear ? dayOf(found.date()) : `${year ?? likelyYear}${monthAndDay}`).data ?? null;
}

/** The day meant by "this Sunday" or "yesterday". "A Sunday in May" means none. */
export function nearDayIn(text: string, { today, past }: DateHints) {
  if (FAR_DAY.test(text)) return null;
  const date = chrono
    .parse(withoutDistances(text), parseISO(today), { forwardDate: !past })
    .find((found) => NEAR_DAY.test(found.text) && !isDecoy(text.slice(0, found.index)))
    ?.date();
  if (!date) return null;
  return dayOf(past && dayOf(date) > today ? subWeeks(date, 1) : date);
}
