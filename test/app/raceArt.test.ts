import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayAfter, fullDayLabel } from '../../src/utils/days';
import { BIBS, PAPER, POSTCARDS, STUBS } from '../../src/utils/raceArt/colourways';
import { fitText, LINE_HEIGHT, widthOf } from '../../src/utils/raceArt/fitText';
import { CARD_WIDTH, layouts, stampTilt } from '../../src/utils/raceArt/layouts';
import { terrainOf } from '../../src/utils/raceArt/terrain';

const ids = fc.sample(fc.noBias(fc.uuid()), 70);
const cards = Object.entries(layouts);

describe('terrain', () => {
  test('is computed once, and comes out the same after it was dropped', () => {
    const first = terrainOf('a race');
    expect(terrainOf('a race')).toBe(first);
    ids.forEach(terrainOf);
    expect(terrainOf('a race')).not.toBe(first);
    expect(terrainOf('a race')).toEqual(first);
  });

  test('differs for every race, and stays small', () => {
    const lands = ids.map((id) => terrainOf(id).levels);
    expect(new Set(lands.map(String)).size).toBe(ids.length);
    for (const levels of lands) {
      expect(levels.join('').length).toBeLessThan(20_000);
      for (const level of levels) expect(level).toMatch(/^M[-\d. qtzM]+z$/);
    }
  });
});

describe('fitted text', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'Wia -,\n한東', '🏃‍♀️'), maxLength: 80, size: 'max' }),
    fc.lorem({ maxCount: 14 }),
  );
  const anyBox = fc.constantFrom(...cards.flatMap(([, { name, date, place }]) => [name, date, place]));

  test('stays in its box, and is whole or ends in an ellipsis', () => {
    fc.assert(
      fc.property(anyText, anyBox, fc.constantFrom(-0.02, 0, 0.12), (text, box, tracking) => {
        const { size, lines } = fitText(text, box, 36, tracking);
        expect(lines.length * size * LINE_HEIGHT).toBeLessThanOrEqual(box.height);
        for (const line of lines) expect(widthOf(line, tracking) * size).toBeLessThan(box.width + 0.01);
        const [shown, given] = [lines.join(''), text].map((each) => each.replace(/\s/g, ''));
        expect(shown).toBeOneOf([given, `${given.slice(0, shown.length - 1)}…`]);
      }),
      { numRuns: 500 },
    );
  });

  test.each(cards)('a %s card shows a long name whole, and every date on one line', (_, layout) => {
    const name = 'The Thirty-Second Annual Columbia Gorge Memorial Challenge X';
    expect(fitText(name, layout.name, 36).lines.join(' ').replace('- ', '-')).toBe(name);
    for (let days = 0; days < 365; days++) {
      const day = fullDayLabel(dayAfter('2027-01-01', days));
      expect(fitText(day, layout.date, 13).lines).toEqual([day]);
    }
  });

  test.each(['🏃🏽‍♀️', '🇰🇷', '한'.normalize('NFD')])('never breaks inside %s', (glyph) => {
    const { lines } = fitText(glyph.repeat(30), layouts.trail.name, 36);
    expect(lines.length).toBeGreaterThan(1);
    for (const line of lines) expect(line.replaceAll(glyph, '')).toBe('');
  });
});

describe('the stamp', () => {
  const meet = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

  test.each(cards)('is on a %s card, clear of its name, date and place', (_, { stamp, name, date, place, height }) => {
    expect([name, date, place].filter((text) => meet(text, stamp))).toEqual([]);
    expect(stamp.x + stamp.width).toBeLessThanOrEqual(CARD_WIDTH);
    expect(stamp.y + stamp.height).toBeLessThanOrEqual(height);
  });

  test('tilts a little, and differently from race to race', () => {
    const tilts = ids.map(stampTilt);
    expect(new Set(tilts).size).toBeGreaterThan(12);
    expect(tilts.filter((tilt) => Math.abs(tilt) < 5 || Math.abs(tilt) > 16)).toEqual([]);
  });
});

test('every ink has a contrast of 4.5 on its paper', () => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
      const channel = parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
      return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0.05);
  const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));
  const on = (papers, inks) => papers.flatMap((paper) => inks.map((ink) => [ink, paper]));
  const pairs = [
    ...POSTCARDS.flatMap(({ low, high, water, ink, stamp }) => on([low, high, water], [ink, stamp])),
    ...POSTCARDS.map(({ deep }) => [deep, PAPER.cream]),
    ...BIBS.flatMap(({ band, stamp }) => on([PAPER.white], [band, stamp])),
    ...STUBS.flatMap(({ ticket, stub, stamp }) => on([ticket, stub], [PAPER.ink, stamp])),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
