import { boardOrder, DAY_MS, HOUR_MS, MINUTE_MS } from '@chatpace/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reminderTime } from '../../backend/src/services/notifications/planReminders';
import { startOfWeek } from '../../backend/src/services/runs/series';
import '../../src/i18n';
import { dayAfter } from '../../src/utils/days';
import { countdownLabel, ownTimeLabel, weekOf } from '../../src/utils/runLabels';
import { momentOf, wallClock } from '../../src/utils/zonedTime';

// The server counts with date-fns and the app reads with Intl, so each checks the other.

const zone = fc.constantFrom(
  'UTC',
  'Asia/Kathmandu',
  'Asia/Seoul',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const moment = fc
  .noBias(fc.integer({ min: 0, max: 3 * 365 * 24 * 60 }))
  .map((minutes) => new Date(Date.UTC(2027, 0) + minutes * MINUTE_MS));

test('a reminder is at 18:00 on the day before, in every zone and across clock changes', () => {
  fc.assert(
    fc.property(moment, zone, (startsAt, timeZone) => {
      expect(wallClock(reminderTime(startsAt, timeZone), timeZone)).toEqual({
        day: dayAfter(wallClock(startsAt, timeZone).day, -1),
        time: '18:00',
      });
    }),
    { numRuns: 3000 },
  );
});

test('a weekly run keeps its weekday and its time on the clock, in every zone and across clock changes', () => {
  fc.assert(
    fc.property(moment, zone, fc.integer({ min: 1, max: 60 }), (anchorAt, timeZone, week) => {
      const { day, time } = wallClock(anchorAt, timeZone);
      fc.pre(time >= '04:00');
      expect(wallClock(startOfWeek({ anchorAt, anchorWeek: 0 }, week, timeZone), timeZone)).toEqual({
        day: dayAfter(day, 7 * week),
        time,
      });
    }),
    { numRuns: 2000 },
  );
});

test('a weekly run in a skipped hour moves that once', () => {
  const series = { anchorAt: new Date('2027-03-07T02:30:00-08:00'), anchorWeek: 0 };
  const times = [1, 2].map(
    (week) => wallClock(startOfWeek(series, week, 'America/Los_Angeles'), 'America/Los_Angeles').time,
  );
  expect(times).toEqual(['03:30', '02:30']);
});

test('a typed time is the moment at which that zone’s clocks show it', () => {
  fc.assert(
    fc.property(moment, zone, (instant, timeZone) => {
      const wall = wallClock(instant, timeZone);
      expect(wallClock(momentOf(wall, timeZone), timeZone)).toEqual(wall);
    }),
    { numRuns: 2000 },
  );
  expect(momentOf({ day: '2027-03-28', time: '01:30' }, 'Europe/London')).toEqual(new Date('2027-03-28T02:30+01:00'));
  expect(momentOf({ day: '2027-10-31', time: '01:30' }, 'Europe/London')).toEqual(new Date('2027-10-31T01:30+01:00'));
});

test('the Board holds the runs that are not over or cancelled, soonest first, whatever order they came in', () => {
  const now = Date.UTC(2027, 5, 1);
  const run = fc.record({
    id: fc.uuid(),
    state: fc.constantFrom('upcoming', 'upcoming', 'cancelled', 'past'),
    hours: fc.integer({ min: -5, max: 5 }),
  });
  fc.assert(
    fc.property(fc.uniqueArray(run, { selector: ({ id }) => id }), (drawn) => {
      const runs = drawn.map((each) => ({ ...each, startsAt: new Date(now + each.hours * HOUR_MS).toISOString() }));
      const board = boardOrder(runs, now);
      const standing = drawn.filter(({ state, hours }) => state === 'upcoming' && hours > -3);
      expect(board.map(({ hours }) => hours)).toEqual(standing.map(({ hours }) => hours).sort((a, b) => a - b));
      expect(boardOrder(runs.reverse(), now)).toEqual(board);
    }),
  );
});

test('weeks, countdowns and "your time" go by the crew’s calendar', () => {
  const sundayNight = Date.parse('2027-01-10T23:00+09:00');
  const from = (ms) => new Date(sundayNight + ms).toISOString();
  expect([0.5 * HOUR_MS, 2 * HOUR_MS, 8 * DAY_MS].map((ms) => weekOf(from(ms), 'Asia/Seoul', sundayNight))).toEqual([
    'thisWeek',
    'nextWeek',
    'later',
  ]);
  expect(
    [-HOUR_MS, 0.5 * HOUR_MS, 12 * HOUR_MS, 3 * DAY_MS].map((ms) =>
      countdownLabel(from(ms), 'Asia/Seoul', sundayNight),
    ),
  ).toEqual(['Happening now', 'in 30 min', 'in 12 h', 'in 3 days']);
  expect(ownTimeLabel(from(2 * HOUR_MS), 'Asia/Seoul', 'Asia/Tokyo')).toBeNull();
  expect(ownTimeLabel(from(2 * HOUR_MS), 'Asia/Seoul', 'America/New_York')).toMatch(/^Sun 11:00.* your time$/);
});
