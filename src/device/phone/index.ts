import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking, Share } from 'react-native';
import { readServerUrl } from '../../config/serverUrl';
import type { Device } from '../device';
import { installReferrer } from './installReferrer';
import { photoFiles } from './photoFiles';
import { PinMap } from './PinMap';
import { pushes } from './pushes';
import { secrets } from './secrets';
import { WhenPicker } from './WhenPicker';

export const phoneDevice: Device = {
  serverUrl: readServerUrl(),
  newId: randomUUID,
  storage: AsyncStorage,
  secrets,
  photoFiles,
  pushes,
  async share(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
  installReferrer,
  PinMap,
  WhenPicker,
};
