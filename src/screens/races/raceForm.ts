import { RaceFields, RaceStatus, type Units } from '@chatpace/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { typedDistance } from '../../utils/distance';

/** People leave out "https://". */
function toLink(typed: string) {
  const link = typed.trim();
  return link === '' ? null : link.replace(/^(?![a-z]+:\/\/)/i, 'https://');
}

export const raceFormSchema = (units: Units, storedKm?: number | null) =>
  RaceFields.extend({
    date: z.string().min(1, t('races.form.needsDate')).pipe(RaceFields.shape.date),
    distanceKm: typedDistance(units, storedKm),
    sourceUrl: z.string().transform(toLink).pipe(RaceFields.shape.sourceUrl),
    status: RaceStatus.nullable(),
  });
