import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { PUSH_CHANNEL } from '../../config/pushChannel';
import type { Pushes, PushTarget } from '../device';

const id = z.guid().optional().catch(undefined);
const Target = z.object({ crewId: id, runId: id, conversationId: id });

/** FCM's `data` arrives as the content's data. The keys beside APNs' `aps` arrive only in the trigger's payload. */
function targetOf({ request: { content, trigger } }: Notifications.Notification): PushTarget {
  const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return Target.parse({ ...payload, ...content.data });
}

let openConversationId: string | null = null;
let lastTap: string | undefined;

// Asked only while the app is in front. Android shows no banner without the sound.
Notifications.setNotificationHandler({
  handleNotification(notification) {
    const show = targetOf(notification).conversationId !== openConversationId;
    return Promise.resolve({
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    });
  },
});

async function isAllowed(ask: boolean) {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted || (ask && canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

export const pushes: Pushes = {
  async address(ask) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    // Android asks for permission only once the app has a channel.
    if (platform === 'android') {
      await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
        name: t('device.pushChannel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if (!(await isAllowed(ask))) return null;
    // There is no token while offline, without Google's services, or in a build without Firebase's file.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token && { pushToken: String(token.data), platform };
  },
  onOpen(open) {
    function openOnce({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can come both as the last response and as an event.
      const tap = `${notification.request.identifier} ${notification.date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      open(targetOf(notification));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(openOnce);
    const launching = Notifications.getLastNotificationResponse();
    if (launching) openOnce(launching);
    return () => subscription.remove();
  },
  setOpenConversation(conversationId) {
    openConversationId = conversationId;
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
