import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMapsLink } from '../../src/utils/mapsLink';

const GOOGLE = 'https://www.google.com/maps';
const near = (lat, lng) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });

test.each([
  `${GOOGLE}/@-34.5725,-58.4175,15z`,
  `${GOOGLE}/place/Lago/@-34.6,-58.5,13z/data=!4m6!8m2!3d-34.61!4d-58.38!3m5!8m2!3d-34.5725!4d-58.4175!16s`,
  `${GOOGLE}/place/12,+34,+Sarmiento/@-34.5725,-58.4175,17z`,
  `${GOOGLE}?q=34°34'21"S 58°25'03"W`,
  `${GOOGLE}/place/-34.5725,+-58.4175/@-34.6,-58.5,13z`,
  `${GOOGLE}/place/34%C2%B034'21.0%22S+58%C2%B025'03.0%22W/@-34.6,-58.5,13z`,
  `${GOOGLE}/dir/-34.7,-58.3/-34.5725,-58.4175/@-34.6,-58.5,13z/am=t/data=!3m1!4b1`,
  `${GOOGLE}/dir/Casa/Lago/@-34.6,-58.5,13z/data=!1m5!2m2!1d-58.3!2d-34.7!1m5!2m2!1d-58.4175!2d-34.5725!3e2`,
  `${GOOGLE}/dir/?api=1&origin=-34.7,-58.3&destination=-34.5725%2C-58.4175`,
  `${GOOGLE}?saddr=-34.7,-58.3&daddr=-34.6,-58.5+to:-34.5725,-58.4175`,
  `${GOOGLE}/embed?pb=!1m3!1d3153.5!2d-58.4175!3d-34.5725!2m3`,
  `${GOOGLE}?ll=-34.6,-58.5&amp;q=loc:-34.5725, -58.4175 (Gate 3)`,
  `${GOOGLE}?daddr=Gate 3 Lago @-34.5725,-58.4175`,
  `${GOOGLE}?q=-34,5725,-58,4175`,
  `https://consent.google.com/m?continue=${encodeURIComponent(`${GOOGLE}?q=Km5%40-34.5725%2C-58.4175`)}&gl=AR`,
  'maps.apple.com/place?address=Sarmiento+12,+1425&coordinate=-34.5725%2C-58.4175&span=0.01,0.02',
  'https://www.openstreetmap.org/?mlat=-34.5725&mlon=-58.4175#map=9/-34.6/-58.5',
  'https://www.openstreetmap.org/way/77#map=17/-34.5725/-58.4175&layers=C',
  'https://www.openstreetmap.org/directions?route=-34.7%2C-58.3%3B-34.5725%2C-58.4175#map=9/-34.6/-58.5',
  'https://www.waze.com/live-map/directions?to=ll.-34.5725%2C-58.4175&from=ll.-34.7%2C-58.3',
  'https://www.bing.com/maps?cp=-34.6~-58.5&sp=point.-34.5725_-58.4175_Lago',
  'https://www.bing.com/maps?rtp=pos.-34.7_-58.3~pos.-34.5725_-58.4175',
  'https://wego.here.com/directions/walk/Casa:-34.7,-58.3/Lago:-34.5725,-58.4175?map=-34.6,-58.5,12',
  'https://yandex.com/maps/?ll=-58.5%2C-34.6&whatshere%5Bpoint%5D=-58.4175%2C-34.5725',
  'https://yandex.com/maps/?ll=-58.5%2C-34.6&rtext=-34.7%2C-58.3~-34.5725%2C-58.4175',
  'https://2gis.ru/city/firm/7000/-58.4175%2C-34.5725?m=-58.5%2C-34.6%2F14',
  'https://map.kakao.com/link/from/집,-34.7,-58.3/to/출구3,-34.5725,-58.4175',
  'https://map.naver.com/p/directions/-58.3,-34.7,집/-58.4175,-34.5725,호수/-/walk',
  'nmap://route/walk?slat=-34.7&slng=-58.3&dlat=-34.5725&dlng=-58.4175',
  'https://mapy.com/en/turisticka?source=coor&id=-58.4175%2C-34.5725&x=-58.5&y=-34.6',
  'GEO:-34.5725,-58.4175,12;u=30',
  'geo:0,0?q=-34.5725,-58.4175(The lake)',
  `See https://maps.app.goo.gl/abc or (${GOOGLE}?q=-34.5725,-58.4175). 6.30, 7.00 latest`,
  'https://yandex.com/maps/-/abc -34.5725, -58.4175',
  'Gate 3 −34.5725, −58.4175.',
  '-34,5725; -58,4175',
  '34,5725° S, 58,4175° W',
  '34º 34′ 21″ s 58º 25′ 3″ w',
  "W 058° 25.050' S 34° 34.350'",
  '-34 34.350, -58 25.050',
  '34 34 21 S, 58 25 03 W',
  'Longitude: -58.4175\nLatitude: -34.5725',
  'Lat 34.5725 S, Long 58.4175 W',
  '{"lat": -34.5725, "lng": -58.4175}',
])('finds the lake in %s', (text) => {
  expect(readMapsLink(text)).toEqual(near(-34.5725, -58.4175));
});

test.each([
  '',
  'Café Sol\nCalle 12, 28 Madrid\nhttps://maps.app.goo.gl/abc',
  'geo:0,0?q=The+lake',
  `${GOOGLE}?q=12,+28+High+Street`,
  `${GOOGLE}?saddr=-34.7,-58.3&daddr=Lago&ll=-34.6,-58.5`,
  `${GOOGLE}/dir/-34.7,-58.3/Lago/@-34.6,-58.5,13z`,
  `${GOOGLE}/dir/Casa/Lago/data=!1m5!2m2!1d-58.3!2d-34.7!1m0!3e2`,
  `${GOOGLE}?q=Lago&sll=37.0625,-95.677068`,
  'https://maps.apple.com/?q=Lago&spn=0.0123,0.0456',
  'https://map.kakao.com/?urlX=506102&urlY=1110678',
  'https://api.map.baidu.com/marker?location=39.9169,116.4107',
  'https://files.test/release/1.2_3.4',
  '91.2345, 12.3456',
  '34°75\'00"S 58°25\'03"W',
  'pace 5.30, 6.00 on the hills',
  'climbs of 1,200, 2,500 and more',
])('finds no place in %s', (text) => {
  expect(readMapsLink(text)).toBeNull();
});

const sexagesimal = (degrees, letters) => {
  const tenths = Math.round(Math.abs(degrees) * 36_000);
  return `${Math.floor(tenths / 36_000)}°${Math.floor(tenths / 600) % 60}'${(tenths % 600) / 10}"${letters[+(degrees < 0)]}`;
};
const WRITERS = [
  (lat, lng) => `${lat}, ${lng}`,
  (lat, lng) => `${lat} ${lng}`.replaceAll('.', ','),
  (lat, lng) => `Meet at ${sexagesimal(lat, 'NS')} ${sexagesimal(lng, 'EW')} at 6`,
  (lat, lng) => `geo:${Number(lat)},${Number(lng)}`,
  (lat, lng) => `${GOOGLE}/place/X/@1.5,2.5,9z/data=!3d${lat}!4d${lng}`,
  (lat, lng) => `https://yandex.ru/maps/?pt=${lng}%2C${lat}`,
];
const degrees = (most) => fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((steps) => (steps / 1e4).toFixed(4));

test('any place comes back as it was written', () => {
  fc.assert(
    fc.property(degrees(90).filter(Number), degrees(180), (lat, lng) => {
      for (const write of WRITERS) expect(readMapsLink(write(lat, lng))).toEqual(near(Number(lat), Number(lng)));
    }),
  );
});

test('any text gives null or a place on the globe', () => {
  const piece = fc.constantFrom(
    `${GOOGLE}/`,
    'geo:',
    '?q=',
    'dir/',
    '@',
    '%',
    '%E2',
    ',',
    '°',
    '-',
    '.',
    '97',
    '4.1234',
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(piece, piece, fc.string({ unit: 'binary' }))), (pieces) => {
      const place = readMapsLink(pieces.join(''));
      expect(place === null || (Math.abs(place.lat) <= 90 && Math.abs(place.lng) <= 180)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
