const { version } = require('./package.json');

const PAGE = '#0A0A0F';
const { APP_ID = 'id.busticketrunning.app', GOOGLE_MAPS_ANDROID_KEY, EXPO_PUBLIC_API_URL } = process.env;

module.exports = {
  name: 'Bus Ticket Running',
  slug: 'bus-ticket-running',
  scheme: 'busticketrunning',
  version,
  orientation: 'portrait',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: {
    id: {
      ios: {
        NSCameraUsageDescription: 'Kamera dipakai untuk memindai kode QR di bus atau halte.',
        NSCalendarsUsageDescription: 'Lomba yang Anda pilih ditambahkan ke kalender.',
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    userInterfaceStyle: 'dark',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: PAGE,
    },
    // Libraries ask for these on behalf of features that the app does not use.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PAGE },
  // Only the web build that the server serves lives under /app.
  experiments: { baseUrl: process.env.npm_lifecycle_event === 'build:web' ? '/app' : undefined },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  plugins: [
    ['expo-splash-screen', { image: './assets/emblem.png', imageWidth: 112, backgroundColor: PAGE }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the QR code on the bus or at the stop.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: 'A race that you choose is added to your calendar.', remindersPermission: false },
    ],
    ['expo-localization', { supportedLocales: ['id', 'en'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    // Plain HTTP is allowed only in a build that is pointed at such a server, as on a developer's network.
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: EXPO_PUBLIC_API_URL?.startsWith('http:') ?? false } },
    ],
  ],
};
