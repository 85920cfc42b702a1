import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Device } from '../device';

/** Readable when iOS starts the app on a locked phone, and never carried to another phone by a backup. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app and AsyncStorage doesn't, so a secret with no mark is an earlier install's. */
const markOf = (key: string) => `secret:${key}`;

export const secrets: Device['secrets'] = {
  async getItem(key) {
    if (await AsyncStorage.getItem(markOf(key))) return SecureStore.getItemAsync(key, options);
    await SecureStore.deleteItemAsync(key, options);
    return null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, options);
    await AsyncStorage.setItem(markOf(key), 'kept');
  },
  async removeItem(key) {
    await Promise.all([SecureStore.deleteItemAsync(key, options), AsyncStorage.removeItem(markOf(key))]);
  },
};
