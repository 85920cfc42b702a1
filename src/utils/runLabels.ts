import { HOUR_MS, MINUTE_MS } from '@chatpace/contract';
import { t } from 'i18next';
import { dayLabel, daysBetween, printDay, weeksBetween } from './days';
import { clockLabel, dayOf, wallClock } from './zonedTime';

/** "Tomorrow, 6:30 AM" */
export const whenLabel = (moment: string, timeZone: string, now: number) =>
  `${dayLabel(dayOf(moment, timeZone), dayOf(now, timeZone))}, ${clockLabel(moment, timeZone)}`;

/** "9:30 PM your time", for a member whose clock differs from the crew's. */
export function ownTimeLabel(moment: string, crewZone: string, ownZone: string) {
  if (crewZone === ownZone) return null;
  const [there, here] = [wallClock(moment, crewZone), wallClock(moment, ownZone)];
  if (there.day === here.day && there.time === here.time) return null;
  const weekday = there.day === here.day ? '' : `${printDay(here.day, 'EEE')} `;
  return t('runs.yourTime', { time: weekday + clockLabel(moment, ownZone) });
}

export function countdownLabel(startsAt: string, timeZone: string, now: number) {
  const left = Date.parse(startsAt) - now;
  if (left < MINUTE_MS) return t('runs.happeningNow');
  if (left < HOUR_MS) return t('runs.inMinutes', { count: Math.floor(left / MINUTE_MS) });
  if (left < 36 * HOUR_MS) return t('runs.inHours', { count: Math.round(left / HOUR_MS) });
  return t('runs.inDays', { count: daysBetween(dayOf(now, timeZone), dayOf(startsAt, timeZone)) });
}

export function weekOf(startsAt: string, timeZone: string, now: number) {
  if (Date.parse(startsAt) - now < MINUTE_MS) return 'happeningNow';
  const weeks = weeksBetween(dayOf(now, timeZone), dayOf(startsAt, timeZone));
  if (weeks <= 0) return 'thisWeek';
  return weeks === 1 ? 'nextWeek' : 'later';
}
