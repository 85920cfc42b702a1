import { getInstallReferrerAsync } from 'expo-application';
import { Platform } from 'react-native';

/** Only Google Play passes a link on, and it refuses on a phone without the Play Store. */
export const installReferrer = async () =>
  Platform.OS === 'android' ? await getInstallReferrerAsync().catch(() => null) : null;
