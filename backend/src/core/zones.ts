import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

/** YYYY-MM-DD */
export const dayIn = (moment: Date, timeZone: string) => format(new TZDate(moment, timeZone), 'yyyy-MM-dd');

/** "Fri 8 Jan, 6:30 AM" */
export const whenIn = (moment: Date, timeZone: string) => format(new TZDate(moment, timeZone), 'EEE d MMM, h:mm a');

/** So many calendar days away in a zone, at the same time on its clocks or at the given hour. */
export function daysAway(moment: Date, timeZone: string, days: number, hour?: number) {
  const local = new TZDate(moment, timeZone);
  const [hours, minutes] = hour === undefined ? [local.getHours(), local.getMinutes()] : [hour, 0];
  return new Date(
    new TZDate(local.getFullYear(), local.getMonth(), local.getDate() + days, hours, minutes, timeZone).getTime(),
  );
}
