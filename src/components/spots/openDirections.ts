import type { Place } from '@chatpace/contract';
import { Platform } from 'react-native';
import { openLink } from '../common';

export const placeLabel = ({ lat, lng }: Place) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Opens the phone's own maps app at a spot. */
export function openDirections({ lat, lng, name }: Place & { name: string }) {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  openLink(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${place}`,
      android: `geo:0,0?q=${place}(${encodeURIComponent(name.replace(/[()]/g, ''))})`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
    }),
  );
}
