import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import '../../src/i18n';
import { PinMap } from '../../src/device/phone/PinMap';
import { darkPalette, PaletteContext } from '../../src/theme';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const boathouse = { id: 'a', name: 'Boathouse', lat: 45.46, lng: -122.66 };
const track = { id: 'b', name: 'Track', lat: 45.56, lng: -122.6 };
const map = () => screen.getByLabelText('Spots');
const at = ({ lat, lng }) => ({ nativeEvent: { coordinate: { latitude: lat, longitude: lng } } });

function shows({ lat, lng }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = map().props.region;
  return Math.abs(lat - latitude) < latitudeDelta / 2 && Math.abs(lng - longitude) < longitudeDelta / 2;
}

beforeEach(() => void (Constants.expoConfig.extra = { hasMapsKey: true }));

test('it looks where it is told to until it has pins, and then keeps them in view', () => {
  render(<PinMap label="Spots" pins={[]} around={track} />);
  expect([boathouse, track].map(shows)).toEqual([false, true]);
  screen.rerender(<PinMap label="Spots" pins={[boathouse]} around={track} />);
  expect([boathouse, track].map(shows)).toEqual([true, false]);
  screen.rerender(<PinMap label="Spots" pins={[boathouse, track]} />);
  expect([boathouse, track].map(shows)).toEqual([true, true]);
});

test('pins a world apart give a region that is still on the globe', () => {
  const pins = [
    { ...boathouse, lat: 78, lng: -150 },
    { ...track, lat: -46, lng: 168 },
  ];
  render(<PinMap label="Spots" pins={pins} />);
  const { latitude, latitudeDelta, longitudeDelta } = map().props.region;
  expect(pins.map(shows)).toEqual([true, true]);
  expect(latitude + latitudeDelta / 2).toBeLessThan(90);
  expect(longitudeDelta).toBeLessThan(360);
});

test.each(['press', 'poiClick'])('a %s gives its place, and the pin put there does not move the map', (event) => {
  const onPressPlace = jest.fn();
  render(<PinMap label="Spots" pins={[boathouse]} onPressPlace={onPressPlace} />);
  const { region } = map().props;
  fireEvent(map(), event, at(track));
  expect(onPressPlace.mock.calls).toEqual([[{ lat: track.lat, lng: track.lng }]]);
  screen.rerender(<PinMap label="Spots" pins={[track]} />);
  expect(map().props.region).toEqual(region);

  const pasted = { id: 'c', name: 'Trailhead', lat: 45.3, lng: -121.7 };
  screen.rerender(<PinMap label="Spots" pins={[track, pasted]} />);
  expect(shows(pasted)).toBe(true);
});

test('a press on a pin gives its id', () => {
  const onPressPin = jest.fn();
  render(<PinMap label="Spots" pins={[boathouse, track]} onPressPin={onPressPin} />);
  fireEvent.press(screen.getByLabelText('Track'));
  expect(onPressPin.mock.calls).toEqual([['b']]);
});

test('it is Google’s map, in the app’s theme', () => {
  render(
    <PaletteContext value={darkPalette}>
      <PinMap label="Spots" pins={[]} />
    </PaletteContext>,
  );
  expect(map().props).toMatchObject({ provider: 'google', userInterfaceStyle: 'dark' });
});

test('a build without the key never makes a Google map', () => {
  Constants.expoConfig.extra = { hasMapsKey: false };
  render(<PinMap label="Spots" pins={[boathouse]} />);
  if (Platform.OS === 'ios') expect(map().props.provider).toBeUndefined();
  else expect(screen.root).toHaveTextContent(/^The map isn’t available/);
});
