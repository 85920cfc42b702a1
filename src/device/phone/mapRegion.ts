import type { Place } from '@chatpace/contract';
import type { Region } from 'react-native-maps';

const WORLD: Region = { latitude: 20, longitude: 0, latitudeDelta: 100, longitudeDelta: 160 };
/** In degrees: about a kilometre. */
const LEAST_SPAN = 0.01;
const ROOM_AROUND = 1.6;

/** The middle and the span of an axis that ends at ±`limit`. */
function cover(values: number[], limit: number) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const middle = (low + high) / 2;
  const span = Math.min((high - low) * ROOM_AROUND, 2 * (limit - Math.abs(middle)));
  return [middle, Math.max(span, LEAST_SPAN)] as const;
}

/** The map's own fitting zooms in as far as it can on a single place. */
export function regionAround(places: Place[]): Region {
  if (places.length === 0) return WORLD;
  const [lats, lngs] = [places.map(({ lat }) => lat), places.map(({ lng }) => lng)];
  const [latitude, latitudeDelta] = cover(lats, 89);
  const [longitude, longitudeDelta] = cover(lngs, 179.9);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
