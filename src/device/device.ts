import type { Place } from '@chatpace/contract';
import type { ComponentType } from 'react';
import type { WallClock } from '../utils/zonedTime';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Photos that wait in the outbox. They outlast the picker's cache and a restart. */
export interface PhotoFiles {
  keep(id: string, pickedUri: string): Promise<void>;
  uriOf(id: string): string;
  /** What `FormData` takes for this file. */
  formPart(id: string): Promise<Blob>;
  drop(id: string): void;
}

export interface PushAddress {
  pushToken: string;
  platform: 'ios' | 'android';
}

/** The ids that a push carries. */
export interface PushTarget {
  crewId?: string;
  runId?: string;
  conversationId?: string;
}

export interface Pushes {
  /** Null without permission. With `ask`, the system's question is shown if it still can be. */
  address(ask: boolean): Promise<PushAddress | null>;
  /** Calls back for each tapped notification, also the one that launched the app. Returns how to stop. */
  onOpen(open: (target: PushTarget) => void): () => void;
  /** Pushes for the conversation that is on screen are not shown. */
  setOpenConversation(conversationId: string | null): void;
  /** Takes delivered notifications off the phone. */
  clear(): Promise<void>;
}

export interface MapPin extends Place {
  id: string;
  name: string;
}

/** The map fills its parent, and keeps its pins in view. */
export interface PinMapProps {
  label: string;
  pins: MapPin[];
  /** Where to look while there is no pin. */
  around?: Place;
  onPressPlace?: (place: Place) => void;
  onPressPin?: (id: string) => void;
}

/** The system's control for the day or the time of `value`. */
export interface WhenPickerProps {
  label: string;
  part: keyof WallClock;
  value: WallClock;
  onChange: (value: WallClock) => void;
}

/** What an entry point hands to the app. */
export interface Device {
  serverUrl: string;
  newId: () => string;
  storage: KeyValueStorage;
  secrets: Omit<KeyValueStorage, 'getAllKeys'>;
  photoFiles: PhotoFiles;
  pushes: Pushes;
  share: (text: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** The link that led to this install, where the store passes it on. */
  installReferrer: () => Promise<string | null>;
  PinMap: ComponentType<PinMapProps>;
  WhenPicker: ComponentType<WhenPickerProps>;
}
