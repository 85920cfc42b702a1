import { copyText, toast } from '../../../src/components/common';
import type { Device, KeyValueStorage } from '../../../src/device/device';
import { referrer, serverUrl } from '../launch';
import { DrawnMap } from './DrawnMap';
import { photoFiles } from './photoFiles';
import { pushes } from './pushes';
import { WhenInput } from './WhenInput';

/** Each tab has its own, so two tabs are two phones. A reload is a restart. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export const browserDevice: Device = {
  serverUrl,
  newId: () => crypto.randomUUID(),
  storage: tabStorage,
  secrets: tabStorage,
  photoFiles,
  pushes,
  share: async (text) => copyText(text),
  openSettings: async () => toast('A phone opens Settings here. In a browser, use the site’s permissions.'),
  installReferrer: async () => referrer,
  PinMap: DrawnMap,
  WhenPicker: WhenInput,
};
