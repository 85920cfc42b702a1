import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

/** A plain APNs or FCM push with this data, as expo-notifications' native side hands it over. */
export const pushWith = (data) => ({
  date: Date.now(),
  request: {
    identifier: randomUUID(),
    ...Platform.select({
      ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: { alert: 'Hi' }, ...data } } },
      android: { content: { data: { 'google.ttl': 60, ...data } }, trigger: { type: 'push', channelId: null } },
    }),
  },
});
