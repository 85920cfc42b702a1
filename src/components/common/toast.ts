import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { AccessibilityInfo, Linking } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const NOTICING_MS = 1500;
const READING_MS_PER_CHARACTER = 50;

export function toast(message: string) {
  showMessage({ message, duration: NOTICING_MS + message.length * READING_MS_PER_CHARACTER });
  AccessibilityInfo.announceForAccessibility(message);
}

export const copyText = (text: string) => void setStringAsync(text).then(() => toast(t('common.copied')));

export const openLink = (url: string) => void Linking.openURL(url).catch(() => toast(t('common.cannotOpen')));
