import { expect, jest, test } from '@jest/globals';
import { momentOf, wallClock } from '../../src/utils/zonedTime';

const LISTED = ['UTC', 'Asia/Tokyo', 'Asia/Calcutta', 'Europe/Kiev', 'America/Los_Angeles'];
const NOON = new Date('2027-06-05T12:00:00Z');

// As Hermes does on a phone in Tokyo whose system lists only these names.
const { DateTimeFormat } = Intl;
jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, { timeZone = 'Asia/Tokyo', ...options }) => {
  if (!LISTED.includes(timeZone)) throw new RangeError('Incorrect timeZone information provided');
  return new DateTimeFormat(locale, { ...options, timeZone });
});

test.each([
  ['Asia/Kolkata', '17:30'],
  ['Europe/Kyiv', '15:00'],
  ['US/Pacific', '05:00'],
  ['Etc/UTC', '12:00'],
])('a crew in %s shows its own time on a phone that knows the zone by another name', (zone, time) => {
  expect(wallClock(NOON, zone)).toEqual({ day: '2027-06-05', time });
});

test('a zone that the phone has no name for still keeps a run’s moment through an edit', () => {
  expect(momentOf(wallClock(NOON, 'America/Coyhaique'), 'America/Coyhaique')).toEqual(NOON);
});
