import { DAY_MS } from '@chatpace/contract';
import { usableZone } from './usableZone';

type Moment = string | number | Date;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a format costs far more than using one. */
function formatFor(
  name: string,
  locale: string | undefined,
  options: Intl.DateTimeFormatOptions & { timeZone: string },
) {
  const key = `${name} ${options.timeZone}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat(locale, { ...options, timeZone: usableZone(options.timeZone) });
    formats.set(key, format);
  }
  return format;
}

/** "6:30 PM" or "18:30", as the phone's region writes it. */
export const clockLabel = (moment: Moment, timeZone: string) =>
  formatFor('clock', undefined, { timeZone, hour: 'numeric', minute: '2-digit' }).format(new Date(moment));

export interface WallClock {
  /** YYYY-MM-DD */
  day: string;
  /** HH:mm */
  time: string;
}

const TWO = '2-digit';

/** What calendar and clock show in a zone at a moment. */
export function wallClock(moment: Moment, timeZone: string): WallClock {
  const format = formatFor('wall', 'en-US', {
    timeZone,
    year: 'numeric',
    month: TWO,
    day: TWO,
    hour: TWO,
    minute: TWO,
    hourCycle: 'h23',
  });
  // Read from format(), because formatToParts() is uneven across Hermes' platforms.
  const [month, day, year, hour, minute] = format.format(new Date(moment)).match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const asIfUtc = ({ day, time }: WallClock) => Date.parse(`${day}T${time}:00Z`);

/** The moment at which a zone's clocks show this. A repeated hour gives the first, and a skipped one moves later. */
export function momentOf(wall: WallClock, timeZone: string) {
  const wanted = asIfUtc(wall);
  const withOffsetAt = (near: number) => wanted - (asIfUtc(wallClock(near, timeZone)) - near);
  const [before, after] = [withOffsetAt(wanted - DAY_MS), withOffsetAt(wanted + DAY_MS)];
  return new Date([before, after].find((moment) => asIfUtc(wallClock(moment, timeZone)) === wanted) ?? before);
}

export const dayOf = (moment: Moment, timeZone: string) => wallClock(moment, timeZone).day;
