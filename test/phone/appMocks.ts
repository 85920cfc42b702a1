// What the screens need from a phone, beyond the device parts.
import { jest } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import WebSocket from 'react-native/Libraries/WebSocket/WebSocket';

// React Native's own, as on a phone. Their native side is mocked, so nothing is sent and no answer comes.
Object.assign(globalThis, { FormData, XMLHttpRequest, WebSocket });

// Of FlashList's setup, only the measurements work: its stand-in for the list is an export that 2.0.2 lacks.
jest.dontMock('@shopify/flash-list');

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-location');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
