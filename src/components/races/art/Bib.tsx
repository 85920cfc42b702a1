import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import { distanceLabel } from '../../../utils/distance';
import { colourwaysOf, PAPER } from '../../../utils/raceArt/colourways';
import { box, CARD_WIDTH, layouts } from '../../../utils/raceArt/layouts';
import { circle, repeated } from '../../../utils/raceArt/shapes';
import type { PaperCardProps } from './cardProps';
import { Lettering } from './Lettering';

export function Bib({ raceId, name, day, place, distanceKm, units, stamped }: PaperCardProps) {
  const { t } = useTranslation();
  const { band, trim } = colourwaysOf(raceId).road;
  const count = distanceKm && parseFloat(distanceLabel(distanceKm, units));
  const [figure, unit] = count
    ? [String(count), t(`raceArt.${units}`, { count })]
    : [t('raceArt.go'), t('raceArt.road')];
  const [x, width] = stamped ? [14, layout.stamp.x - 22] : [44, CARD_WIDTH - 88];
  return (
    <>
      <Rect {...SHEET} fill={PAPER.white} stroke={PAPER.edge} />
      <Path d={STRIPE + (stamped ? '' : CHEVRONS)} fill={trim} />
      <Path d={HEAD + FOOT + PIN_HOLES} fillRule="evenodd" fill={band} />
      <Path d={CHEQUERS} fill={band} />
      <Lettering text={name.toUpperCase()} box={layout.name} size={22} face="heavy" align="middle" fill={PAPER.white} />
      <Lettering
        text={figure.toUpperCase()}
        box={box(x, 58, width, 112)}
        size={96}
        face="black"
        align="middle"
        fill={PAPER.ink}
      />
      <Lettering
        text={unit.toUpperCase()}
        box={box(x, 157, width, 15)}
        size={12}
        face="spaced"
        align="middle"
        fill={band}
      />
      <Lettering text={day} box={layout.date} size={13} face="heavy" fill={PAPER.white} />
      <Lettering text={place} box={layout.place} size={13} align="end" fill={PAPER.white} />
    </>
  );
}

const layout = layouts.road;
const SHEET = box(0.5, 56, CARD_WIDTH - 1, 136);
const HEAD = 'M0 59V12A12 12 0 0 1 12 0H308a12 12 0 0 1 12 12V59z';
const FOOT = 'M0 188H320v22a12 12 0 0 1-12 12H12A12 12 0 0 1 0 210z';
const STRIPE = 'M0 58H320v6H0z';
const PIN_HOLES = [17, 303].map((x) => circle(x, 17, 5) + circle(x, 205, 5)).join('');
const CHEQUERS = repeated(80, (at) => `M${at * 4} ${180 + (at % 2) * 4}h4v${4 + (at % 2)}h-4z`);
const CHEVRONS = [10, 22, 281, 293].map((x) => `M${x} 99h7l10 15-10 15h-7l10-15z`).join('');
