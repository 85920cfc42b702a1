import { addDays, differenceInCalendarDays, differenceInCalendarISOWeeks, format, parseISO } from 'date-fns';
import { t } from 'i18next';

// A day is a plain YYYY-MM-DD. It is parsed and printed in the same zone, so that no zone can move it.

export const printDay = (day: string, pattern: string) => format(parseISO(day), pattern);

export const dayAfter = (day: string, days: number) => format(addDays(parseISO(day), days), 'yyyy-MM-dd');

export const daysBetween = (from: string, to: string) => differenceInCalendarDays(parseISO(to), parseISO(from));

/** Weeks run from Monday to Sunday. */
export const weeksBetween = (from: string, to: string) => differenceInCalendarISOWeeks(parseISO(to), parseISO(from));

/** "Sat 5 Jun 2027" */
export const fullDayLabel = (day: string) => printDay(day, 'EEE d MMM yyyy');

/** "Today", "Tomorrow", "Sat 5 Jun", and the year only if it is another. */
export function dayLabel(day: string, today: string) {
  const away = daysBetween(today, day);
  if (away === 0) return t('common.today');
  if (away === 1) return t('common.tomorrow');
  if (away === -1) return t('common.yesterday');
  return day.slice(0, 4) === today.slice(0, 4) ? printDay(day, 'EEE d MMM') : fullDayLabel(day);
}
