import { ZoneName } from '@chatpace/contract';
import { rawTimeZones } from '@vvo/tzdb';

const SAME_CLOCKS = [['UTC', 'GMT', 'Etc/UTC', 'Etc/GMT'], ...rawTimeZones.map(({ group }) => group)];

/**
 * A name for this zone that this phone knows. Hermes throws on any that the system doesn't list, such as Asia/Kolkata
 * where it lists Asia/Calcutta. With none, times are shown in the phone's own zone.
 */
export function usableZone(name: string) {
  const others = SAME_CLOCKS.find((names) => names.includes(name)) ?? [];
  return [name, ...others].find((each) => ZoneName.safeParse(each).success);
}
