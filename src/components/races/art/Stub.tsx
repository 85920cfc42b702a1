import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { distanceLabel, inUnits } from '../../../utils/distance';
import { colourwaysOf, PAPER } from '../../../utils/raceArt/colourways';
import { box, layouts } from '../../../utils/raceArt/layouts';
import { barcode, repeated, star } from '../../../utils/raceArt/shapes';
import type { PaperCardProps } from './cardProps';
import { Lettering } from './Lettering';

export function Stub({ raceId, name, day, place, distanceKm, units, stamped }: PaperCardProps) {
  const { t } = useTranslation();
  const { ticket, stub } = colourwaysOf(raceId).local5k;
  // It is a 5K also to those who count in miles.
  const figure =
    distanceKm && inUnits(distanceKm, 'km', 1) !== 5 ? distanceLabel(distanceKm, units) : t('raceArt.fiveK');
  const boxes = stamped ? AROUND_STAMP : UNSTAMPED;
  return (
    <>
      <Path d={TICKET} fill={ticket} />
      <Path d={STUB} fill={stub} />
      <Path d={LANES} fill="none" stroke={stub} strokeOpacity={0.5} strokeWidth={7} />
      <Path d={star(22, 21) + RULE + barcode(raceId, boxes.barcode)} fill={PAPER.ink} />
      <Lettering text={t('raceArt.admit').toUpperCase()} box={ADMIT} size={12} face="spaced" fill={PAPER.ink} />
      <Lettering text={name} box={layout.name} size={28} face="black" fill={PAPER.ink} />
      <Lettering text={day} box={layout.date} size={14} face="heavy" fill={PAPER.ink} />
      <Lettering text={place} box={layout.place} size={13} fill={PAPER.ink} />
      <Lettering text={figure} box={boxes.figure} size={56} face="black" align="middle" fill={PAPER.ink} />
    </>
  );
}

const layout = layouts.local5k;
const ADMIT = box(33, 13, 168, 16);
const UNSTAMPED = { figure: box(222, 22, 86, 64), barcode: box(228, 94, 74, 38) };
const AROUND_STAMP = { figure: box(222, 6, 86, 23), barcode: box(228, 137, 74, 12) };

/** Down the tear between the notches. Each side of it has half of every hole. */
const tear = (sweep: 0 | 1) => `${`v3.2a2.1 2.1 0 0 ${sweep} 0 4.2`.repeat(18)}V146`;

const TICKET = `M10 0H200a10 10 0 0 0 10 10${tear(0)}a10 10 0 0 0-10 10H10A10 10 0 0 1 0 146V10A10 10 0 0 1 10 0z`;
const STUB = `M310 0H219.7a10 10 0 0 1-10 10${tear(1)}a10 10 0 0 1 10 10H310a10 10 0 0 0 10-10V10A10 10 0 0 0 310 0z`;
const RULE = 'M16 108H196v1H16z';

/** The bend of a running track. */
const LANES = repeated(6, (lane) => {
  const radius = 26 + lane * 14;
  return `M${206 - radius} 0a${radius} ${radius} 0 0 0 ${radius} ${radius}`;
});
