import { z } from 'zod';
import { LIMITS } from './limits';

export const Id = z.uuid().toLowerCase();
export const ById = z.object({ id: Id });

const inRange = (value: string) => value >= '1900' && value < '2200';

/** A moment, as ISO 8601. Answers are always in UTC. */
export const Instant = z.iso.datetime({ offset: true });

/** A moment that a user gives. Answers have no such bounds, since an offset or a weekly repeat can carry it past them. */
export const ChosenInstant = Instant.refine(inRange);

/** A calendar day, `YYYY-MM-DD`, with no zone. */
export const PlainDate = z.iso.date().refine(inRange);

/** PostgreSQL stores neither NUL nor half of a surrogate pair, and nobody means to type them. */
const storable = (value: string) =>
  value.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g, (found) => (found.length === 2 ? found : ''));

/** Free text that may span lines. */
export const prose = (max: number) => z.string().overwrite(storable).trim().max(max);

/** Text on one line: runs of white space become one space. */
export const line = (max: number) =>
  z
    .string()
    .overwrite((value) => storable(value).replace(/\s+/g, ' '))
    .trim()
    .max(max);

export const Kilometres = z.number().positive().max(LIMITS.distanceKm);

function isZoneName(name: string) {
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** An IANA name. Offsets such as +09:00 are refused, because they know nothing of clock changes. */
export const ZoneName = z.string().trim().max(64).refine(isZoneName);

/** "America/Los_Angeles" gives "Los Angeles". */
export const zoneLabel = (zone: string) => zone.replace(/^.*\//, '').replace(/_/g, ' ');

export const Nothing = z.object({});
