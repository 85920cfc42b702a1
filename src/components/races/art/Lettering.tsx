import { Platform } from 'react-native';
import { Text } from 'react-native-svg';
import { fitText, LINE_HEIGHT } from '../../../utils/raceArt/fitText';
import type { Box } from '../../../utils/raceArt/layouts';

interface Props {
  text: string;
  box: Box;
  /** The size of a text that is short enough. */
  size: number;
  fill: string;
  face?: keyof typeof FACES;
  align?: keyof typeof ALIGNS;
  alignY?: keyof typeof ALIGNS;
}

/** SVG text that shrinks and wraps to stay in its box. */
export function Lettering({
  text,
  box,
  size: largest,
  fill,
  face = 'plain',
  align = 'start',
  alignY = 'middle',
}: Props) {
  const { tracking, ...font } = FACES[face];
  const { size, lines } = fitText(text, box, largest, tracking);
  const top = box.y + (box.height - lines.length * size * LINE_HEIGHT) * ALIGNS[alignY];
  return lines.map((line, row) => (
    <Text
      key={row}
      x={box.x + box.width * ALIGNS[align]}
      y={top + (row * LINE_HEIGHT + BASELINE) * size}
      textAnchor={align}
      fontSize={size}
      letterSpacing={tracking * size}
      fill={fill}
      {...font}
    >
      {line}
    </Text>
  ));
}

export const SANS = Platform.select({ android: 'sans-serif', default: 'System' });
const SERIF = Platform.select({ android: 'serif', default: 'Georgia, Times New Roman, serif' });

/** From the top of a line, in ems. It puts capitals in the line's middle. */
const BASELINE = 0.93;

const ALIGNS = { start: 0, middle: 0.5, end: 1 };

const FACES = {
  plain: { fontFamily: SANS, fontWeight: '600', tracking: 0 },
  heavy: { fontFamily: SANS, fontWeight: '800', tracking: 0 },
  spaced: { fontFamily: SANS, fontWeight: '800', tracking: 0.12 },
  black: { fontFamily: SANS, fontWeight: '900', tracking: -0.02 },
  script: { fontFamily: SERIF, fontWeight: '700', fontStyle: 'italic', tracking: 0 },
} as const;
