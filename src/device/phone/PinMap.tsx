import type { Place } from '@chatpace/contract';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, View } from 'react-native';
import MapView, {
  type MapPressEvent,
  Marker,
  type PoiClickEvent,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { darkPalette, space, themed, typeScale, usePalette } from '../../theme';
import type { PinMapProps } from '../device';
import { regionAround } from './mapRegion';

export function PinMap({ label, pins, around, onPressPlace, onPressPin }: PinMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [tap, setTap] = useState<{ region: Region; places: Place[] }>();

  // The map moves only when this changes. A pin that a tap put down is in view already, at the user's own zoom.
  const region =
    tap && pins.every((pin) => tap.places.some(({ lat, lng }) => lat === pin.lat && lng === pin.lng))
      ? tap.region
      : regionAround(pins.length === 0 && around ? [around] : pins);

  function press({ nativeEvent: { coordinate } }: MapPressEvent | PoiClickEvent) {
    const place = { lat: coordinate.latitude, lng: coordinate.longitude };
    setTap({ region, places: [...pins, place] });
    onPressPlace?.(place);
  }

  // Google's map ends an app that has no key. iOS has Apple's to show instead.
  const hasKey = Constants.expoConfig?.extra?.hasMapsKey === true;
  if (!hasKey && Platform.OS === 'android') {
    return (
      <View style={[styles.map, styles.blank]}>
        <Text style={styles.note}>{t('device.noMap')}</Text>
      </View>
    );
  }

  const scheme = palette === darkPalette ? 'dark' : 'light';
  return (
    <MapView
      // Android reads the scheme only when it makes the map.
      key={scheme}
      accessibilityLabel={label}
      style={styles.map}
      provider={hasKey ? PROVIDER_GOOGLE : undefined}
      userInterfaceStyle={scheme}
      region={region}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onPress={press}
      // A tap on the name of a park or a café is not a press on the map.
      onPoiClick={press}
    >
      {pins.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          title={name}
          accessibilityLabel={name}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={palette.accent}
          stopPropagation
          onPress={() => onPressPin?.(id)}
        />
      ))}
    </MapView>
  );
}

const useStyles = themed((palette) => ({
  map: { flex: 1 },
  blank: { justifyContent: 'center', padding: space.xxl, backgroundColor: palette.field },
  note: { ...typeScale.body, color: palette.quiet, textAlign: 'center' },
}));
