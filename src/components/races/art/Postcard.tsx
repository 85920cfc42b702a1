import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { distanceLabel } from '../../../utils/distance';
import { colourwaysOf, PAPER } from '../../../utils/raceArt/colourways';
import { box, CARD_WIDTH, layouts } from '../../../utils/raceArt/layouts';
import type { PaperCardProps } from './cardProps';
import { Lettering } from './Lettering';
import { Postage } from './Postage';
import { TerrainMap } from './TerrainMap';

export function Postcard({ raceId, name, day, place, distanceKm, units, stamped }: PaperCardProps) {
  const { t } = useTranslation();
  const { ink, deep } = colourwaysOf(raceId).trail;
  return (
    <>
      <Rect {...SHEET} rx={5} fill={PAPER.cream} stroke={PAPER.edge} />
      <TerrainMap raceId={raceId} stamped={stamped} />
      <Postage raceId={raceId} value={distanceKm ? distanceLabel(distanceKm, units) : t('raceArt.trail')} />
      <Lettering text={t('raceArt.greeting').toUpperCase()} box={GREETING} size={12} face="spaced" fill={ink} />
      <Lettering text={name} box={layout.name} size={36} face="script" alignY="start" fill={ink} />
      <Lettering text={day} box={layout.date} size={13} face="heavy" fill={deep} />
      <Lettering text={place} box={layout.place} size={13} align="end" fill={deep} />
    </>
  );
}

const layout = layouts.trail;
const SHEET = box(0.5, 0.5, CARD_WIDTH - 1, layout.height - 1);
const GREETING = box(21, 19, 180, 16);
