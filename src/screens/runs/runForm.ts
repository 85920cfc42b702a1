import { PROBLEMS, Reach, type Run, RunFields, type Units } from '@chatpace/contract';
import { z } from 'zod';
import { dayAfter, daysBetween } from '../../utils/days';
import { distanceText, typedDistance } from '../../utils/distance';
import { momentOf, wallClock, type WallClock } from '../../utils/zonedTime';

interface Setting {
  timeZone: string;
  units: Units;
  /** The run that is edited, copied or mended. */
  source?: Pick<Run, keyof typeof RunFields.shape> & { weekly?: boolean };
  editing: boolean;
}

const USUAL_START = '07:00';

export function runFormSchema({ timeZone, units, source, editing }: Setting) {
  return RunFields.extend({
    distanceKm: typedDistance(units, source?.distanceKm),
    startsAt: z.custom<WallClock>().transform((wall, check) => {
      // A run that has begun can still have its other fields changed.
      if (editing && source && JSON.stringify(wall) === JSON.stringify(wallClock(source.startsAt, timeZone)))
        return source.startsAt;
      const moment = momentOf(wall, timeZone);
      if (moment < new Date()) check.addIssue(PROBLEMS.starts_in_past[1]);
      return moment.toISOString();
    }),
    weekly: z.boolean(),
    reach: Reach,
  });
}

/** The same weekday and time, in the first week that is after both the run and today. */
function nextLike({ day, time }: WallClock, today: string): WallClock {
  return { day: dayAfter(day, 7 * Math.max(1, Math.floor(daysBetween(day, today) / 7) + 1)), time };
}

export function runFormValues(
  { timeZone, units, source }: Setting,
  usual: { today: string; spotId: string | null; copying: boolean },
) {
  const start = source && wallClock(source.startsAt, timeZone);
  return {
    title: source?.title ?? '',
    activity: source?.activity ?? 'run',
    startsAt: (start && usual.copying ? nextLike(start, usual.today) : start) ?? {
      day: dayAfter(usual.today, 1),
      time: USUAL_START,
    },
    spotId: source ? source.spotId : usual.spotId,
    distanceKm: distanceText(source?.distanceKm, units),
    paceNote: source?.paceNote ?? '',
    details: source?.details ?? '',
    weekly: source?.weekly ?? false,
    reach: 'this',
  } as const;
}
