import { type Units, ZoneName } from '@chatpace/contract';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceZone = () => ZoneName.safeParse(getCalendars()[0].timeZone).data;

export function deviceUnits(): Units {
  const [{ measurementSystem, regionCode }] = getLocales();
  return (measurementSystem ? measurementSystem !== 'metric' : regionCode === 'US') ? 'mi' : 'km';
}
