import { Fragment, memo, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { interpolateColor } from 'react-native-reanimated';
import { colourwaysOf, PAPER } from '../../../utils/raceArt/colourways';
import { MAP, terrainOf } from '../../../utils/raceArt/terrain';

interface Props {
  raceId: string;
  stamped: boolean;
}

/** Every fourth contour is heavier, as on a survey map. */
const INDEX_EVERY = 4;
const FLAG = 'v-18l13 4.5-13 4.5';

export const TerrainMap = memo(function TerrainMap({ raceId, stamped }: Props) {
  const clipId = useId();
  const { levels, course, approach, start, summit } = terrainOf(raceId);
  const { low, high, water, line, ink, stamp } = colourwaysOf(raceId).trail;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...MAP} />
        </ClipPath>
      </Defs>
      <Rect {...MAP} fill={water} />
      <G clipPath={`url(#${clipId})`}>
        {levels.map((d, level) => (
          <Fragment key={level}>
            <Path d={d} fill={PAPER.ink} fillOpacity={0.1} transform="translate(0.9 1.5)" />
            <Path
              d={d}
              fill={interpolateColor(level, [0, levels.length - 1], [low, high])}
              stroke={line}
              strokeOpacity={level % INDEX_EVERY ? 0.34 : 0.45}
              strokeWidth={level % INDEX_EVERY ? 0.55 : 1.1}
            />
          </Fragment>
        ))}
      </G>
      <G stroke={stamp} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={stamped ? approach : course} fill="none" strokeDasharray="4 4.5" />
        <Circle cx={start.x} cy={start.y} r={4} fill={high} />
        {!stamped && <Path d={`M${summit.x} ${summit.y}${FLAG}`} fill={PAPER.orange} stroke={ink} strokeWidth={1.6} />}
      </G>
    </>
  );
});
