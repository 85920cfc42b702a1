import type { Units } from '@chatpace/contract';
import { getCalendars, getLocales } from 'expo-localization';
import { usableZone } from '../utils/usableZone';

export function deviceZone() {
  const [{ timeZone }] = getCalendars();
  return timeZone && usableZone(timeZone) ? timeZone : undefined;
}

export function deviceUnits(): Units {
  const [{ measurementSystem, regionCode }] = getLocales();
  return (measurementSystem ? measurementSystem !== 'metric' : regionCode === 'US') ? 'mi' : 'km';
}
