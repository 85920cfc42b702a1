import type { Place } from '@chatpace/contract';
import type { MouseEvent } from 'react';
import type { PinMapProps } from '../../../src/device/device';
import { darkPalette, usePalette } from '../../../src/theme';

const [WIDTH, HEIGHT] = [360, 240];
const HOME = { lat: 45.48, lng: -122.66 };
const LEAST_DEGREES_PER_UNIT = 0.0002;
const INKS = {
  light: { land: '#F1EFE9', street: '#FFFFFF', park: '#CFE8C8', water: '#B5D9F2' },
  dark: { land: '#1B1D20', street: '#2D3035', park: '#1B2E21', water: '#14283A' },
};

function frame(places: Place[]) {
  const range = (key: keyof Place) =>
    [Math.min(...places.map((place) => place[key])), Math.max(...places.map((place) => place[key]))] as const;
  const [[south, north], [west, east]] = [range('lat'), range('lng')];
  const scale = Math.max(LEAST_DEGREES_PER_UNIT, (north - south) / (HEIGHT / 2), (east - west) / (WIDTH / 2));
  return { lat: (south + north) / 2, lng: (west + east) / 2, scale };
}

/** Made-up streets under true coordinates. It loads nothing. */
export function DrawnMap({ label, pins, around = HOME, onPressPlace, onPressPin }: PinMapProps) {
  const palette = usePalette();
  const ink = palette === darkPalette ? INKS.dark : INKS.light;
  const { lat, lng, scale } = frame(pins.length > 0 ? pins : [around]);

  function tap({ currentTarget, clientX, clientY, target }: MouseEvent) {
    const pinId = (target as Element).closest('[data-pin]')?.getAttribute('data-pin');
    if (pinId) return onPressPin?.(pinId);
    const box = currentTarget.getBoundingClientRect();
    onPressPlace?.({
      lat: lat - ((clientY - box.top) / box.height - 0.5) * HEIGHT * scale,
      lng: lng + ((clientX - box.left) / box.width - 0.5) * WIDTH * scale,
    });
  }

  return (
    <svg
      role="img"
      aria-label={label}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      onClick={tap}
      className="map"
      style={{ background: ink.land }}
    >
      <path d="M200 30h110v62H200zM10 150h64v80H10z" fill={ink.park} />
      <path
        d="M0 30h360M0 92h360M0 150h360M0 204h360M34 0v240M74 0v240M200 0v240M256 92v148M310 0v240M150 240 360 60"
        stroke={ink.street}
        strokeWidth={4}
        fill="none"
      />
      <path d="M110-10c60 70-30 130 30 260" stroke={ink.water} strokeWidth={30} fill="none" />
      {pins.map((pin) => (
        <g
          key={pin.id}
          data-pin={pin.id}
          transform={`translate(${WIDTH / 2 + (pin.lng - lng) / scale} ${HEIGHT / 2 - (pin.lat - lat) / scale})`}
        >
          <path d="M0 0c-5-8-12-13-12-21a12 12 0 0 1 24 0c0 8-7 13-12 21z" fill={palette.accent} />
          <circle cy={-21} r={4.5} fill={palette.ink} />
          <text y={14} fill={palette.text} stroke={ink.land}>
            {pin.name.replace(/^(.{20}).+/u, '$1…')}
          </text>
        </g>
      ))}
    </svg>
  );
}
