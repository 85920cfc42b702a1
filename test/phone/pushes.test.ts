import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import '../../src/i18n';
import { pushes } from '../../src/device/phone/pushes';
import { pushWith } from './notifications';

const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
const target = { crewId: randomUUID(), runId: randomUUID(), conversationId: randomUUID() };
const subscription = { remove: jest.fn() };
const tap = (notification) => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
});

test('permission is asked for only when told to, and gives the native token', async () => {
  expect(await pushes.address(false)).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [['crew', { name: 'Messages and runs', importance: Notifications.AndroidImportance.HIGH }]],
    }),
  );
  expect(await pushes.address(true)).toEqual({ pushToken: 'native-token', platform: Platform.OS });
});

test('a refusal gives no address, and a final one is not asked again', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pushes.address(true)).toBeNull();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await pushes.address(true)).toBeNull();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a phone that gets no token has no address', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));
  expect(await pushes.address(true)).toBeNull();
});

test('a tap opens the push’s ids, and nothing that is not an id', () => {
  const open = jest.fn();
  const stop = pushes.onOpen(open);
  tap(pushWith(target));
  tap(pushWith({ crewId: target.crewId, runId: '../me' }));
  expect(open.mock.calls).toEqual([[target], [{ crewId: target.crewId }]]);
  stop();
  expect(subscription.remove).toHaveBeenCalled();
});

test('the tap that launched the app opens once', () => {
  const [open, notification] = [jest.fn(), pushWith(target)];
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const stop = pushes.onOpen(open);
  expect(open.mock.calls).toEqual([[target]]);
  tap(notification);
  stop();
  pushes.onOpen(open);
  expect(open).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('only pushes for the conversation on screen are held back', async () => {
  const shows = async (data) => (await handleNotification(pushWith(data))).shouldShowBanner;
  pushes.setOpenConversation(target.conversationId);
  expect(await shows(target)).toBe(false);
  expect(await shows({ conversationId: randomUUID() })).toBe(true);
  pushes.setOpenConversation(null);
  expect(await shows(target)).toBe(true);
  expect(await shows({ runId: target.runId })).toBe(true);
});

test('clearing takes delivered notifications off the phone', async () => {
  await pushes.clear();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
