import type { ExpoConfig } from 'expo/config';

const { APP_ID = 'com.example.sellerstorefront', GOOGLE_MAPS_KEY, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;
// Google restricts a key to one platform, so each has its own.
const { GOOGLE_MAPS_ANDROID_KEY = GOOGLE_MAPS_KEY, GOOGLE_MAPS_IOS_KEY = GOOGLE_MAPS_KEY } = process.env;
const BLUE = '#1565C0';

if (Boolean(GOOGLE_SERVICES_JSON) !== Boolean(GOOGLE_SERVICES_PLIST)) {
  throw new Error('Crash reports need both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST. Set both, or neither.');
}

const REASONS = {
  camera: 'Scan barcodes and take photos of your products.',
  photos: 'Choose photos for your products.',
  contacts: 'Add a contact that you pick as a customer.',
  location: 'Fill in your store’s pickup address.',
  localNetwork: 'Reach your store’s own server on this network.',
  // Never asked for. The App Store wants a reason all the same, since expo-location links CoreMotion.
  motion: 'The location service that fills in your pickup address can use motion data. This app does not read it.',
};

// Libraries and the project template ask for these, and the app uses none of them.
// WRITE_EXTERNAL_STORAGE stays: on Android 7 to 9 the image picker opens no camera without it.
const UNUSED_ON_ANDROID = ['WRITE_CONTACTS', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE'];

const firebase: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Seller Storefront',
  slug: 'seller-storefront',
  scheme: 'sellerstorefront',
  version: '0.3.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    infoPlist: { NSLocalNetworkUsageDescription: REASONS.localNetwork },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: BLUE },
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The saved lists hold customers' details, which do not belong in a cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ON_ANDROID.map(name => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  extra: {
    maps: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
    crashlytics: Boolean(GOOGLE_SERVICES_JSON),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BLUE, dark: { backgroundColor: '#10304F' } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission: REASONS.camera, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission: REASONS.camera, photosPermission: REASONS.photos, microphonePermission: false }],
    ['expo-contacts', { contactsPermission: REASONS.contacts }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: REASONS.motion,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY }],
    // An app built for iOS 27 does not start without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(GOOGLE_SERVICES_JSON && { useFrameworks: 'static' }) } }],
    ...(GOOGLE_SERVICES_JSON ? firebase : []),
  ],
};

export default config;
