import { readInvite } from '@chatpace/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import '../../src/i18n';
import { distanceText, readDistance, typedDistance } from '../../src/utils/distance';
import { readFinishTime } from '../../src/utils/finishTime';

test.each([
  ['8', 8],
  ['8,5', 8.5],
  [' 8.5 KM', 8.5],
  ['８', 8],
  ['10k', 10],
  ['10 miles', 16.09344],
  ['', null],
])('the distance "%s" is %s km', (typed, km) => {
  expect(typedDistance('km').parse(typed)).toBe(km);
});

test.each(['far', '0', '-3', '8,5,1', '99999'])('"%s" is refused as a distance', (typed) => {
  expect(typedDistance('km').safeParse(typed).error.issues[0].message).toBe('Type a distance like 8 or 8.5.');
});

test('a distance in miles comes back as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300_000 }), (hundredths) => {
      const typed = String(hundredths / 100);
      expect(distanceText(readDistance(typed, 'mi'), 'mi')).toBe(typed);
    }),
  );
});

test.each([
  ['3:28:41', 42.2, 12_521],
  ['3:28', 42.2, 12_480],
  ['24.05', 5, 1445],
  ['3H 28m', 42.2, 12_480],
  ['1h05', null, 3900],
  ['25', 5, 1500],
  ['24:75', 5, NaN],
  ['fast', 5, NaN],
])('the finish time "%s" over %s km is %s s', (typed, km, seconds) => {
  expect(readFinishTime(typed, km)).toBe(seconds);
});

test.each([
  ['Join us: https://chatpace.test/i/abcdefgh23, see you!', { inviteCode: 'ABCDEFGH23' }],
  ['chatpace://i/ABCDEFGH23?from=chat', { inviteCode: 'ABCDEFGH23' }],
  [' abcde-fgh23\n', { inviteCode: 'ABCDEFGH23' }],
  ['the code is ABCDEFGH23.', { inviteCode: 'ABCDEFGH23' }],
  ['https://chatpace.test/c/East-Side/join', { slug: 'east-side' }],
  ['utm_source=google-play&utm_medium=organic', null],
])('the invite in "%s"', (text, invite) => {
  expect(readInvite(text)).toEqual(invite);
});
