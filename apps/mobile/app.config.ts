import type { ExpoConfig } from 'expo/config';
import { FIREBASE_FILES, hasFirebase } from './config/firebase';

const APP_ID = process.env.APP_ID ?? 'app.tetheredgallery';
const DARK = '#121212';
const CAMERA_USE =
  "Receives shots from a camera that you connect by cable, scans a shooter's key, and takes the selfie that finds your photos in a gallery.";
const PHOTOS_USE = 'Photos that you choose are added to an event.';
const SAVE_USE = 'Photos and QR codes that you save are added to your library.';

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Tethered Gallery',
  slug: 'tethered-gallery',
  version: '0.1.0',
  scheme: 'tetheredgallery',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: DARK },
    // A backup would copy shots that wait for upload, and restore a queue without its session.
    allowBackup: false,
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'RECEIVE_BOOT_COMPLETED',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // First, because a plugin listed earlier has the later word.
    './config/without-push',
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: DARK }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: true,
      },
    ],
    ['expo-image-picker', { photosPermission: PHOTOS_USE, cameraPermission: CAMERA_USE, microphonePermission: false }],
    ['expo-media-library', { photosPermission: PHOTOS_USE, savePhotosPermission: SAVE_USE, granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/notification.png', color: DARK }],
    [
      'expo-build-properties',
      {
        // Android cannot name a range of addresses, so the server address field holds this to local ones.
        android: { usesCleartextTraffic: true },
        ios: hasFirebase ? { useFrameworks: 'static' } : {},
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
    './modules/camera-link/plugin',
  ],
  extra: { crashReports: hasFirebase },
  experiments: { typedRoutes: true, baseUrl: '/app' },
};

export default config;
