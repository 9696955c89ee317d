const { version } = require('./package.json');
const { colors } = require('./src/constants/theme');

const BUNDLE_ID = 'com.chaabi.app';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

module.exports = {
  name: 'Chaabi',
  slug: 'chaabi',
  scheme: 'chaabi',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_ID,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.brand },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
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
