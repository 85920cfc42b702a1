import type { RaceKind, Units } from '@chatpace/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { fullDayLabel } from '../../../utils/days';
import { distanceLabel } from '../../../utils/distance';
import { finishTimeLabel } from '../../../utils/finishTime';
import { colourwaysOf } from '../../../utils/raceArt/colourways';
import { CARD_WIDTH, layouts, stampTilt } from '../../../utils/raceArt/layouts';
import { Bib } from './Bib';
import { Postcard } from './Postcard';
import { StampInk } from './StampInk';
import { StampLanding } from './StampLanding';
import { Stub } from './Stub';

interface Props {
  race: { id: string; name: string; kind: RaceKind; date: string | null; location: string; distanceKm: number | null };
  units: Units;
  /** With `landing` it comes down on the card, and calls `onLanded` as it hits. */
  stamp?: { finishSeconds: number | null; landing: boolean; onLanded?: () => void } | null;
}

const CARDS = {
  trail: { Paper: Postcard, testID: 'race-postcard' },
  road: { Paper: Bib, testID: 'race-bib' },
  local5k: { Paper: Stub, testID: 'race-stub' },
};

/** A race as a postcard, a bib or a ticket stub, as wide as its parent. */
export const RaceArt = memo(function RaceArt({ race, units, stamp }: Props) {
  const { t } = useTranslation();
  const { id, kind, date, distanceKm } = race;
  const { Paper, testID } = CARDS[kind];
  const { height } = layouts[kind];

  const name = race.name.trim() || t('raceArt.unnamed');
  const day = date ? fullDayLabel(date) : t('raceArt.undated');
  const place = race.location.trim();
  const finished = stamp?.finishSeconds
    ? t('raceArt.finishedIn', { time: finishTimeLabel(stamp.finishSeconds) })
    : t('raceArt.finished');
  const facts = [
    t(`raceArt.kinds.${kind}`),
    name,
    day,
    place,
    distanceKm && distanceLabel(distanceKm, units),
    stamp && finished,
  ];

  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={facts.filter(Boolean).join(', ')}
      style={{ width: '100%', aspectRatio: CARD_WIDTH / height }}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${CARD_WIDTH} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        <Paper
          raceId={id}
          name={name}
          day={day}
          place={place}
          distanceKm={distanceKm}
          units={units}
          stamped={!!stamp}
        />
      </Svg>
      {stamp && (
        <StampLanding
          key={id}
          landing={stamp.landing}
          onLanded={stamp.onLanded}
          tilt={stampTilt(id)}
          style={stampPlace(kind)}
        >
          <StampInk raceId={id} date={date} finishSeconds={stamp.finishSeconds} ink={colourwaysOf(id)[kind].stamp} />
        </StampLanding>
      )}
    </View>
  );
});

function stampPlace(kind: RaceKind): ViewStyle {
  const { stamp, height } = layouts[kind];
  const share = (part: number, whole: number) => `${(100 * part) / whole}%` as const;
  return {
    position: 'absolute',
    left: share(stamp.x, CARD_WIDTH),
    top: share(stamp.y, height),
    width: share(stamp.width, CARD_WIDTH),
    height: share(stamp.height, height),
  };
}
