import { afterEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getInstallReferrerAsync } from 'expo-application';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';
import { readServerUrl } from '../../src/config/serverUrl';
import { phoneDevice } from '../../src/device/phone';

const { secrets, photoFiles, newId } = phoneDevice;

describe('secrets', () => {
  test('go into the keychain of this phone alone, and nowhere else', async () => {
    await secrets.setItem('credentials', 'the-token');
    expect(await secrets.getItem('credentials')).toBe('the-token');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credentials', 'the-token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('the-token');

    await secrets.removeItem('credentials');
    expect(await SecureStore.getItemAsync('credentials')).toBeNull();
    expect(await phoneDevice.storage.getAllKeys()).toEqual([]);
  });

  test('do not outlive a reinstall', async () => {
    await secrets.setItem('credentials', 'the-token');
    await AsyncStorage.clear();
    expect(await secrets.getItem('credentials')).toBeNull();
    expect(await SecureStore.getItemAsync('credentials')).toBeNull();
  });
});

describe('a waiting photo', () => {
  async function keepOne() {
    const [id, picked] = [newId(), new File(Paths.cache, 'picked.jpg')];
    picked.write('pixels');
    await photoFiles.keep(id, picked.uri);
    picked.delete();
    return id;
  }

  test('outlasts the cache, and is uploaded as a JPEG file', async () => {
    const id = await keepOne();
    const uri = photoFiles.uriOf(id);
    expect(uri).toContain(Paths.document.uri);
    expect(await new File(uri).text()).toBe('pixels');
    expect(await photoFiles.formPart(id)).toEqual({ uri, name: `${id}.jpg`, type: 'image/jpeg' });
  });

  test('can be dropped twice, and is then refused instead of being sent', async () => {
    const [id, other] = [await keepOne(), await keepOne()];
    photoFiles.drop(id);
    photoFiles.drop(id);
    await expect(photoFiles.formPart(id)).rejects.toThrow('no longer on this phone');
    expect(new File(photoFiles.uriOf(other)).exists).toBe(true);
  });
});

test('the install referrer comes from Google Play alone, and its refusal is no error', async () => {
  const link = 'https://chatpace.test/i/ABCDEFGH23';
  getInstallReferrerAsync.mockResolvedValue(link);
  expect(await phoneDevice.installReferrer()).toBe(Platform.select({ android: link, ios: null }));
  getInstallReferrerAsync.mockRejectedValue(new Error('The Play Store is not installed'));
  expect(await phoneDevice.installReferrer()).toBeNull();
});

test('sharing and Settings open the system’s own', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await phoneDevice.share('Join us');
  await phoneDevice.openSettings();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Join us' });
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('the server’s address', () => {
  afterEach(() => void (process.env.EXPO_PUBLIC_SERVER_URL = phoneDevice.serverUrl));

  test.each([
    [' HTTPS://Chatpace.test/ ', 'https://chatpace.test'],
    ['http://laptop.local:4000', 'http://laptop.local:4000'],
  ])('is read from "%s"', (setting, origin) => {
    process.env.EXPO_PUBLIC_SERVER_URL = setting;
    expect(readServerUrl()).toBe(origin);
  });

  test.each(['', 'chatpace.test', 'https://chatpace.test/api'])('is refused by name when it is "%s"', (setting) => {
    process.env.EXPO_PUBLIC_SERVER_URL = setting;
    expect(readServerUrl).toThrow(/^EXPO_PUBLIC_SERVER_URL is (missing|".+")\. Set it/);
  });
});
