import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Defs, G, Mask, Path, Rect, Text, TextPath } from 'react-native-svg';
import { printDay } from '../../../utils/days';
import { finishTimeLabel } from '../../../utils/finishTime';
import { box, STAMP_SIDE } from '../../../utils/raceArt/layouts';
import { circle, flecks, star } from '../../../utils/raceArt/shapes';
import { Lettering, SANS } from './Lettering';

interface Props {
  raceId: string;
  date: string | null;
  finishSeconds: number | null;
  ink: string;
}

/** The print of a rubber stamp. Whatever is black in its mask is left bare: the word, and the wear. */
export const StampInk = memo(function StampInk({ raceId, date, finishSeconds, ink }: Props) {
  const { t } = useTranslation();
  const maskId = useId();
  const arcId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${STAMP_SIDE} ${STAMP_SIDE}`}>
      <Defs>
        <Path id={arcId} d="M21 54a33 33 0 0 1 66 0" />
        <Mask id={maskId} maskUnits="userSpaceOnUse" {...WHOLE}>
          <Rect {...WHOLE} fill="white" />
          <Lettering
            text={t('raceArt.finished').toUpperCase()}
            box={WORD}
            size={19}
            face="black"
            align="middle"
            fill="black"
          />
          <G fill="none" stroke="black" strokeLinecap="round">
            <Path d={flecks(`${raceId} grain`, 300, STAMP_SIDE, 0.8)} strokeWidth={0.7} strokeOpacity={0.75} />
            <Path d={flecks(`${raceId} blots`, 16, STAMP_SIDE, 16)} strokeWidth={11} strokeOpacity={0.08} />
            <Path d={flecks(`${raceId} chips`, 36, STAMP_SIDE, 1.2)} strokeWidth={1.4} strokeOpacity={0.6} />
            <Path d={flecks(`${raceId} scuffs`, 28, STAMP_SIDE, 14)} strokeWidth={0.4} strokeOpacity={0.45} />
          </G>
        </Mask>
      </Defs>
      <G mask={`url(#${maskId})`}>
        <Path d={RINGS + star(54, 34) + (finishSeconds ? '' : STARS)} fillRule="evenodd" fill={ink} />
        <Rect {...BANNER} rx={3} fill={ink} />
        {date && (
          <Text fontFamily={SANS} fontWeight="800" fontSize={11} letterSpacing={0.3} textAnchor="middle" fill={ink}>
            <TextPath href={`#${arcId}`} startOffset="50%">
              {printDay(date, 'd MMM yyyy').toUpperCase()}
            </TextPath>
          </Text>
        )}
        {!!finishSeconds && (
          <Lettering
            text={finishTimeLabel(finishSeconds)}
            box={TIME}
            size={14}
            face="black"
            align="middle"
            fill={ink}
          />
        )}
      </G>
    </Svg>
  );
});

const WHOLE = box(0, 0, STAMP_SIDE, STAMP_SIDE);
const BANNER = box(2, 44, 104, 23);
const WORD = box(5, 44, 98, 23);
const TIME = box(17, 68, 74, 18);
const RINGS = [50, 47, 45, 44].map((radius) => circle(54, 54, radius)).join('');
const STARS = star(38, 78) + star(54, 83) + star(70, 78);
