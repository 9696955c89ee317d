const { version } = require('./package.json');
const { colors } = require('./src/constants/theme');

const APP_ID = process.env.STORE_APP_ID || 'com.chaabi.app';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

// Phones verify links only over https. The server's side is server/plumbing/http/app-links.js.
const publicUrl = process.env.PUBLIC_URL || process.env.EXPO_PUBLIC_API_URL;
const linkHost = publicUrl?.startsWith('https://') ? new URL(publicUrl).hostname : undefined;
const LINKED_PATHS = ['/app/', '/p/'];

module.exports = {
  name: 'Chaabi',
  slug: 'chaabi',
  scheme: 'chaabi',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
      },
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.brand },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    // Built with Xcode 27, an app without scenes crashes at launch. SDK 58 has them by default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.white },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Chaabi adds a visit to your calendar when you ask it to.',
        remindersPermission: 'Chaabi does not use your reminders.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Chaabi needs your photos so that you can add them to your listing.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Chaabi uses your location to show homes near you and to place your pin.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, and Apple wants a text for whatever is linked.
        motionUsagePermission: 'Chaabi does not use your motion activity.',
      },
    ],
  ],
};
