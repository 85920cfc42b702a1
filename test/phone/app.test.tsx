import './appMocks';
import { execFileSync } from 'node:child_process';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useForegroundPermissions } from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Appearance, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { App } from '../../App';
import { phoneDevice } from '../../src/device/phone';
import { pushWith } from './notifications';

const { crew, run, credentials, items } = JSON.parse(
  execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./printStoredPhone')], { timeout: 60_000 }),
);
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
const chatPush = pushWith({ crewId: crew.id, conversationId: crew.conversationId });
const threadPush = pushWith({ crewId: crew.id, runId: run.id, conversationId: run.conversationId });

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const requestTo = (path) =>
  NativeModules.Networking.sendRequest.mock.calls
    .map((call) => JSON.stringify(call))
    .find((call) => call.includes(path));

async function launch() {
  await renderAsync(<App device={phoneDevice} />);
  await settle();
}

async function press(role, name) {
  await fireEventAsync.press(screen.getByRole(role, { name }));
  await settle();
}

const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

jest.useFakeTimers();
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(items);
  await phoneDevice.secrets.setItem('credentials', credentials);
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.openURL.mockResolvedValue();
});

afterEach(async () => {
  await settle();
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a member walks through their crew on what the phone has stored', async () => {
  await launch();
  await press('button', /Dawn Patrol/);
  expect(screen.getByText('Bridge loop')).toBeOnTheScreen();
  await press('radio', 'In');
  expect(screen.getByRole('radio', { name: 'In, Waiting to send' })).toBeChecked();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  await press('button', 'New run');
  expect(screen.getByLabelText('Start day')).toBeOnTheScreen();
  await type('Title', 'Hill repeats');
  await press('button', 'Post run');
  expect(screen.getByText('Hill repeats')).toBeOnTheScreen();

  await press('tab', /^Chat/);
  expect(screen.getByText('Coffee after?')).toBeOnTheScreen();
  await type('Message', 'Always');
  await press('button', 'Send');
  expect(screen.getByText('Always')).toBeOnTheScreen();

  await press('tab', 'Races');
  expect(screen.getAllByRole('img', { name: /Cinder Ridge Ultra.*Finished/ })).toHaveLength(3);

  await press('tab', 'Spots');
  await press('button', 'Directions to Boathouse steps');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=45.464700,-122.662700',
      android: 'geo:0,0?q=45.464700,-122.662700(Boathouse%20steps)',
    }),
  );
});

test('the system’s way back closes a sheet, and leaves the form behind it', async () => {
  const goBack = Platform.select({
    android: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
    ios: () => fireEventAsync(screen.getByLabelText('Discard what you typed?'), 'accessibilityEscape'),
  });
  await launch();
  await press('button', /Dawn Patrol/);
  await press('button', 'New run');
  await type('Title', 'Hill repeats');
  await (Platform.OS === 'android' ? goBack() : press('button', 'Back'));
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();

  await goBack();
  await settle();
  expect(screen.queryByText('Discard what you typed?')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hill repeats');
});

test('a tapped push launches the app into its thread', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: threadPush });
  await launch();
  expect(screen.getByText('Bring a headlamp')).toBeOnTheScreen();
});

test('a push that is tapped while a sheet is open shows its chat, uncovered', async () => {
  await launch();
  await press('tab', 'Profile');
  await press('button', /Time zone/);
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => tap({ notification: chatPush }));
  await settle();
  expect(screen.getByText('Coffee after?')).toBeOnTheScreen();
});

test('a thread that is opened from the chat holds back its own pushes, and not the chat’s', async () => {
  await launch();
  await press('button', /Dawn Patrol/);
  await press('tab', /^Chat/);
  await press('button', /Bridge loop/);
  await press('tab', /^Thread/);
  expect(await handleNotification(threadPush)).toMatchObject({ shouldShowBanner: false });
  expect(await handleNotification(chatPush)).toMatchObject({ shouldShowBanner: true });
  await press('button', 'Back');
  expect(await handleNotification(chatPush)).toMatchObject({ shouldShowBanner: false });
});

test('the chat input rises by what the keyboard covers, with a tab bar below it or without', async () => {
  const room = () => screen.getByTestId('keyboard-room');
  useReanimatedKeyboardAnimation.mockReturnValue({ height: { get: () => -300 } });
  await launch();
  await press('button', /Dawn Patrol/);
  await press('tab', /^Chat/);
  expect(room()).toHaveStyle({ height: 300 - 34 - 60 });
  await press('button', /Bridge loop/);
  await press('tab', /^Thread/);
  expect(room()).toHaveStyle({ height: 300 - 34 });
});

test('a denied location is asked for again where Android allows it', async () => {
  const ask = jest.fn(async () => ({ granted: false }));
  useForegroundPermissions.mockReturnValue([
    { status: 'denied', canAskAgain: Platform.OS === 'android' },
    ask,
    jest.fn(),
  ]);
  await launch();
  await press('button', /Dawn Patrol/);
  await press('tab', 'Spots');
  await press('button', 'Add a spot');
  await press('button', 'Use my location');
  expect(ask).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  expect(screen.getByRole('button', { name: 'Use my location' })).toBeDisabled();
  await press('button', 'Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the chosen theme reaches the keyboard and the system’s dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch();
  await press('tab', 'Profile');
  await press('radio', 'Dark');
  await press('radio', 'System');
  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark'], ['unspecified']]);
});

test.each([
  ['launches the app', 'https://chatpace.test/i/', true],
  ['reaches the running app', 'chatpace://i/', false],
])('an invite link that %s joins', async (_, start, cold) => {
  const url = start + crew.inviteCode;
  if (cold) Linking.getInitialURL.mockResolvedValue(url);
  await launch();
  if (!cold) await act(async () => Linking.addEventListener.mock.calls.forEach(([, take]) => take({ url })));
  expect(requestTo('/crews/join')).toContain(crew.inviteCode);
});

test('a picked photo is shrunk, and handed to the system as a file in a form', async () => {
  const shrunk = new File(Paths.cache, 'shrunk.jpg');
  shrunk.write('pixels');
  const saveAsync = jest.fn(async () => ({ uri: shrunk.uri, width: 384, height: 512 }));
  const image = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked.heic' }] });

  await launch();
  await press('tab', 'Profile');
  await press('button', 'Add a photo');
  expect(context.resize).toHaveBeenCalledWith({ height: 512 });
  expect(image.release).toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  const upload = requestTo('/photos/');
  expect(upload).toContain(`"formData":[{"uri":"${Paths.document.uri}`);
  expect(upload).toContain(`Bearer ${JSON.parse(credentials).token}`);
  expect(upload).not.toContain('urlencoded');
});

test('after a reinstall the app starts signed out', async () => {
  await AsyncStorage.clear();
  await launch();
  await type('Email', 'ben@chatpace.test');
  await press('button', 'Email me a code');
  expect(requestTo('/auth/code')).toContain('ben@chatpace.test');
});
