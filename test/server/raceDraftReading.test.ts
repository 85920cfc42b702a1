import { RaceDraft } from '@chatpace/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftFromDescription } from '../../backend/src/services/raceDraft/fromDescription';
import { draftFromPage } from '../../backend/src/services/raceDraft/fromPage';

const TUESDAY = '2031-03-04';
const eventData = (event) =>
  `<script type="application/ld+json">${JSON.stringify({ '@graph': [{ '@type': ['SportsEvent'], ...event }] })}</script>`;

test.each([
  [
    'Tackling the Otter Half on May 17 in Des Moines',
    { name: 'Otter Half', date: '2031-05-17', location: 'Des Moines' },
  ],
  ['pacing Jo at Race to the Tors 50M', { name: 'Race to the Tors 50M', kind: 'trail', distanceKm: 80.467 }],
  ['our otter trot 5k oct 4 boise', { name: 'otter trot 5k', kind: 'local5k', date: '2031-10-04', location: 'boise' }],
  ['Race: Otter Ten Mile\nWhere: Hay-on-Wye', { name: 'Otter Ten Mile', location: 'Hay-on-Wye', distanceKm: 16.093 }],
  ['Otter 10K - 17/05/2031 - Bend OR', { date: '2031-05-17', location: 'Bend' }],
  ['entered a half in June, just after my 50k', { name: '', date: null, location: '', distanceKm: 21.0975 }],
  ['Otter Trail 5K', { kind: 'trail' }],
  ['National 5K Championships', { kind: 'road' }],
  ['Otter Gran Fondo 140 km', { kind: 'road', distanceKm: 140 }],
  ['Otter Marathon, raising 3k', { distanceKm: 42.195 }],
  ['Otter Marathon, only 10,5 km', { distanceKm: 10.5 }],
  ['Otter Skyrace, 2,100 m up over 31 km', { distanceKm: 31 }],
  ['Otter Half: entries close 1 April, race is 17 May', { date: '2031-05-17' }],
  ['Otter Half, Feb 2', { date: '2032-02-02' }],
  ['ran the Otter Half on Nov 2', { date: '2030-11-02' }],
  ['Otter Half this Sunday', { name: 'Otter Half', date: '2031-03-09' }],
  ['ran the Otter Half on Thursday', { date: '2031-02-27' }],
  ['Otter Half, Sunday the 23rd', { date: null }],
  ['Otter Half 5/6/2031', { date: null }],
  ['I may do the Cape May 10K', { name: 'Cape May 10K', date: null }],
  ['한강마라톤 5월 17일 10km', { name: '한강마라톤', date: '2031-05-17', distanceKm: 10 }],
])('reads "%s"', (text, fields) => {
  expect(draftFromDescription(text, TUESDAY)).toMatchObject({ ...fields, details: text });
});

test.each(['easy 8k on Friday', 'Star Trek movie marathon tonight', 'Dentist on May 17', 'half past six tomorrow'])(
  '"%s" is no race',
  (text) => {
    expect(draftFromDescription(text, TUESDAY)).toBeNull();
  },
);

test.each([
  [
    'event data before the title',
    `<title>Tickets</title>${eventData({
      name: 'Otter &amp; Heron 10K',
      startDate: '2031-05-17T23:30:00-07:00',
      description: '&lt;p&gt;Flat and fast.&lt;/p&gt;',
      location: [{ name: 'Start', address: { addressLocality: 'Bend' } }],
    })}`,
    { name: 'Otter & Heron 10K', date: '2031-05-17', location: 'Bend', distanceKm: 10, details: 'Flat and fast.' },
  ],
  [
    'what is shown before stale metadata',
    `${eventData({ name: 'Otter 10K 2028', startDate: '2028-05-20' })}<p>May 17, 2031`,
    { name: 'Otter 10K', date: '2031-05-17' },
  ],
  [
    'the local day before a time in UTC',
    `${eventData({ name: 'Otter 10K', startDate: '2031-05-16T21:00:00Z' })}<p>17 May 2031`,
    { date: '2031-05-17' },
  ],
  [
    'past menus, scripts and deadlines',
    `<title>Home | Otter Run 2030</title><nav>Heron 50K, June 1</nav><script>"June 2"</script>
     <p>Register by April 3</p><h3>Packet pickup</h3><p>May 16</p><p>Our 5K is on May 17</p><p>2 Mill St, Bend, OR`,
    { name: 'Otter Run 2030', kind: 'local5k', date: '2030-05-17', location: 'Bend', distanceKm: 5 },
  ],
  ['a marathon among its fun runs', '<h1>Otter Marathon</h1><li>5K<li>10K<li>26.2 miles', { distanceKm: 42.195 }],
  [
    'no distance in a lap',
    '<h1>Otter Backyard Ultra</h1><p>Run 6.7 km, again and again',
    { kind: 'trail', date: null, distanceKm: null },
  ],
  [
    'the description of an empty shell',
    '<title>Carrera del Río</title><meta name="description" content="12 km en Soria, el 17 de mayo de 2031">',
    { name: 'Carrera del Río', date: '2031-05-17', location: 'Soria', distanceKm: 12 },
  ],
])('reads %s', (_what, html, fields) => {
  expect(draftFromPage(html, TUESDAY)).toMatchObject(fields);
});

test.each([
  '',
  '<title>The race for mayor</title><p>Vote on May 17',
  eventData({ name: 'Jazz', startDate: '2031-05-17' }),
])('page %# is no race', (html) => {
  expect(draftFromPage(html, TUESDAY)).toBeNull();
});

test('any text or page gives null or a well-formed draft', () => {
  const piece = fc.constantFrom('Otter', 'Half', '0k', 'Feb 29', '31/2/9999', 'in', '<h1>', '<!--', '\n', '📍', 'ran');
  const event = fc.dictionary(fc.constantFrom('name', 'startDate', 'location'), fc.jsonValue()).map(eventData);
  fc.assert(
    fc.property(fc.array(fc.oneof(piece, piece, event, fc.string())), (pieces) => {
      for (const read of [draftFromDescription, draftFromPage]) {
        expect(RaceDraft.nullable().safeParse(read(pieces.join(' '), TUESDAY)).error).toBeUndefined();
      }
    }),
    { numRuns: 300 },
  );
});
