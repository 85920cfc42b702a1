import { lightPalette } from '../../theme/palettes';
import { pickFor } from '../seedOf';

// The cards are paper objects, so none of this follows the theme.

export const PAPER = {
  white: lightPalette.white,
  cream: '#FFFBF0',
  ink: lightPalette.ink,
  orange: lightPalette.accent,
  edge: 'rgba(17, 17, 17, 0.16)',
};

const RED_INK = '#9C1414';
const BLUE_INK = '#1B3474';
const GOLD_INK = '#FFDC8A';

type Several = [unknown, ...unknown[]];

/** The land goes from `low` to `high`. `deep` is for what is printed on the cream. */
export const POSTCARDS = [
  {
    low: '#A9C99B',
    high: '#F6F0D2',
    water: '#9CCBDB',
    line: '#5F6B35',
    ink: '#14301F',
    deep: '#22503A',
    stamp: RED_INK,
  },
  {
    low: '#F0B183',
    high: '#FDF0D5',
    water: '#9AD1C8',
    line: '#A0522D',
    ink: '#43190B',
    deep: '#8A3416',
    stamp: BLUE_INK,
  },
  {
    low: '#A8CCDD',
    high: '#FBFDFD',
    water: '#8FC6F2',
    line: '#3E6F8E',
    ink: '#0F2A44',
    deep: '#1D4670',
    stamp: RED_INK,
  },
  {
    low: '#C9B8E4',
    high: '#FDEBE2',
    water: '#A9CDEB',
    line: '#76559B',
    ink: '#2C1650',
    deep: '#4E2F83',
    stamp: RED_INK,
  },
  {
    low: '#0F3029',
    high: '#2F6349',
    water: '#0B2838',
    line: '#D9E8A8',
    ink: '#FFF6DC',
    deep: '#1A4636',
    stamp: GOLD_INK,
  },
  {
    low: '#1A2150',
    high: '#70406F',
    water: '#101638',
    line: '#FFB999',
    ink: '#FFF3E6',
    deep: '#34306B',
    stamp: GOLD_INK,
  },
] satisfies Several;

export const BIBS = [
  { band: '#1B3A8F', trim: PAPER.orange, stamp: RED_INK },
  { band: '#C2202F', trim: '#FFB703', stamp: BLUE_INK },
  { band: '#0B6650', trim: '#A8D843', stamp: RED_INK },
  { band: '#5527A0', trim: '#FF7EB6', stamp: RED_INK },
  { band: '#0A6485', trim: '#FFC83D', stamp: RED_INK },
  { band: '#B0195F', trim: '#3CCFDD', stamp: BLUE_INK },
] satisfies Several;

export const STUBS = [
  { ticket: '#FFD166', stub: '#FFEBB8', stamp: RED_INK },
  { ticket: '#8FE0BC', stub: '#D0F5E3', stamp: RED_INK },
  { ticket: '#FFA9C4', stub: '#FFDCE7', stamp: BLUE_INK },
  { ticket: '#9BD2FF', stub: '#D6ECFF', stamp: RED_INK },
  { ticket: '#FFA573', stub: '#FFDDC8', stamp: BLUE_INK },
  { ticket: '#C6B4FF', stub: '#E6DFFF', stamp: RED_INK },
] satisfies Several;

export const colourwaysOf = (raceId: string) => ({
  trail: pickFor(raceId, POSTCARDS),
  road: pickFor(raceId, BIBS),
  local5k: pickFor(raceId, STUBS),
});
