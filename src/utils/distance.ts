import { Kilometres, type Units } from '@chatpace/contract';
import { t } from 'i18next';
import { z } from 'zod';

const KM_PER = { km: 1, mi: 1.609344 } as const;

/** A stored distance in the user's unit, rounded so that what they typed comes back as typed. */
export const inUnits = (km: number, units: Units, decimals = 2) => Number((km / KM_PER[units]).toFixed(decimals));

export const distanceLabel = (km: number, units: Units) => `${inUnits(km, units, km < 1 ? 2 : 1)} ${units}`;

/** Kilometres from "8", "8,5", "8.5" or "10 mi". Null for no text, and NaN for text that is no distance. */
export function readDistance(typed: string, units: Units) {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (!text) return null;
  const [, figure, unit] = /^(\d*[.,]?\d+|\d+[.,])\s*(k|kms?|kilomet(?:er|re)s?|mi|miles?)?$/.exec(text) ?? [];
  if (!figure) return NaN;
  const typedUnits = unit?.startsWith('k') ? 'km' : 'mi';
  return Number((Number(figure.replace(',', '.')) * KM_PER[unit ? typedUnits : units]).toFixed(6));
}

/** What a distance field starts with. */
export const distanceText = (km: number | null | undefined, units: Units) => (km ? String(inUnits(km, units)) : '');

/** Checks a distance field. Text that is left as it was keeps the exact distance that it was rounded from. */
export const typedDistance = (units: Units, storedKm: number | null = null) =>
  z.string().transform((typed, check) => {
    const km = typed === distanceText(storedKm, units) ? storedKm : readDistance(typed, units);
    if (km !== null && !Kilometres.safeParse(km).success) check.addIssue(t('common.notDistance'));
    return km;
  });
