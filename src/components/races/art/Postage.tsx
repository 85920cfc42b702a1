import { Circle, G, Path, Rect } from 'react-native-svg';
import { colourwaysOf, PAPER } from '../../../utils/raceArt/colourways';
import { box } from '../../../utils/raceArt/layouts';
import { repeated } from '../../../utils/raceArt/shapes';
import { Lettering } from './Lettering';

interface Props {
  raceId: string;
  /** Printed where a postage stamp has its price. */
  value: string;
}

export function Postage({ raceId, value }: Props) {
  const { deep, ink } = colourwaysOf(raceId).trail;
  return (
    <G transform="translate(240 12) rotate(2)">
      <Path d={PERFORATED} fill={PAPER.edge} transform="translate(0.6 1.2)" />
      <Path d={PERFORATED} fill={PAPER.cream} />
      <Rect x={5} y={5} width={56} height={36} fill={deep} />
      <Circle cx={46} cy={18} r={7} fill={PAPER.orange} />
      <Path d="M7 41.5 25 13 38 32 44 24 59 41.5z" fill={PAPER.cream} />
      <Path d="M25 13l-2 11 5 5-2 12h18zM44 24l-1 8 5 9h10.5z" fill={deep} opacity={0.45} />
      <Lettering text={value} box={VALUE} size={13} face="black" align="middle" fill={deep} />
      <Path d={CANCELLATION} fill="none" stroke={ink} strokeOpacity={0.55} strokeWidth={1.1} strokeLinecap="round" />
    </G>
  );
}

const VALUE = box(-1, 41, 68, 17);

const teeth = (count: number, x: number, y: number) =>
  `l${1.4 * x} ${1.4 * y}a1.6 1.6 0 0 0 ${3.2 * x} ${3.2 * y}l${1.4 * x} ${1.4 * y}`.repeat(count);

const PERFORATED = `M0 0${teeth(11, 1, 0)}${teeth(10, 0, 1)}${teeth(11, -1, 0)}${teeth(10, 0, -1)}z`;

const CANCELLATION = repeated(4, (row) => `M-34 ${10 + row * 5.5}q6-4 12 0t12 0t12 0t12 0`);
