// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_SCHEME, DEFAULT_APP_ID } from './contract/src/links';
import { version } from './package.json';
import { PUSH_CHANNEL } from './src/config/pushChannel';
import { readServerUrl } from './src/config/serverUrl';
import { darkPalette, lightPalette } from './src/theme/palettes';

// docs/phones.md describes the settings.
const settings: Record<string, string | undefined> = process.env;
const appId = settings.APP_ID || DEFAULT_APP_ID;
const buildNumber = settings.BUILD_NUMBER || '1';
const mapsKey = settings.GOOGLE_MAPS_API_KEY;

// Phones verify links over HTTPS only.
const server = settings.EXPO_PUBLIC_SERVER_URL ? new URL(readServerUrl()) : undefined;
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

/** Expo's template and libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'RECEIVE_BOOT_COMPLETED',
];

const splashImage = './assets/splash-icon.png';
const adaptiveImage = './assets/adaptive-icon.png';

export default {
  name: 'Chatpace',
  slug: 'chatpace',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: lightPalette.accent,
  extra: { hasMapsKey: Boolean(mapsKey) },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: settings.APPLE_TEAM_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: adaptiveImage,
      monochromeImage: adaptiveImage,
      backgroundColor: lightPalette.accent,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [
        { scheme: 'https', host, pathPrefix: '/i/' },
        { scheme: 'https', host, pathPattern: '/c/.*/join' },
        { scheme: 'https', host, pathPrefix: '/r/' },
      ],
    })),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 200,
        backgroundColor: lightPalette.ground,
        dark: { image: splashImage, backgroundColor: darkPalette.ground },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: lightPalette.accent, defaultChannel: PUSH_CHANNEL },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Chatpace uses the photos that you pick for a chat or for your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Chatpace uses your location to save a meeting spot where you are standing.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. The App Store refuses a build without it, because expo-location links Core Motion.
        motionUsagePermission: 'Chatpace does not read your motion or fitness activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['react-native-maps', { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey }],
  ],
} satisfies ExpoConfig;
