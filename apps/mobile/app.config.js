const { version } = require('./package.json');

const PAGE = '#0A0A0F';
const {
  APP_ID = 'id.busticketrunning.app',
  APP_BUILD_NUMBER = '1',
  GOOGLE_MAPS_ANDROID_KEY,
  EXPO_PUBLIC_API_URL,
} = process.env;

const CALENDAR_REASON = {
  en: 'A race that you choose is added to your calendar.',
  id: 'Lomba yang Anda pilih ditambahkan ke kalender.',
};

/** Why each permission is asked for, as iOS shows it. Android words its own questions. */
const REASONS = {
  NSCameraUsageDescription: {
    en: 'The camera reads the QR code on the bus or at the stop.',
    id: 'Kamera dipakai untuk memindai kode QR di bus atau halte.',
  },
  NSLocationWhenInUseUsageDescription: {
    en: 'Your location draws the route of a run that you record.',
    id: 'Lokasi dipakai untuk menggambar rute lari yang Anda rekam.',
  },
  NSLocationAlwaysAndWhenInUseUsageDescription: {
    en: 'A run that you start keeps recording while the screen is locked.',
    id: 'Lari yang Anda mulai tetap direkam saat layar terkunci.',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'The photos that you choose go into your posts or your profile.',
    id: 'Foto yang Anda pilih dipakai di kiriman atau profil Anda.',
  },
  // The share sheet's "Save Image" ends an app that lacks this.
  NSPhotoLibraryAddUsageDescription: {
    en: 'The picture of your run or BIB is saved to your photos.',
    id: 'Gambar lari atau BIB Anda disimpan ke galeri foto.',
  },
  NSCalendarsUsageDescription: CALENDAR_REASON,
  NSCalendarsFullAccessUsageDescription: CALENDAR_REASON,
};
const reasonsIn = (language) =>
  Object.fromEntries(Object.entries(REASONS).map(([key, texts]) => [key, texts[language]]));
const english = reasonsIn('en');

const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

module.exports = {
  name: 'Bus Ticket Running',
  slug: 'bus-ticket-running',
  scheme: 'busticketrunning',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: { en: { ios: english }, id: { ios: reasonsIn('id') } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: APP_BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...english,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(APP_BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: PAGE,
    },
    permissions: androidPermissions(
      // The task manager schedules jobs that outlive a restart, and crashes without this.
      'RECEIVE_BOOT_COMPLETED',
      // For the notification that a run is being recorded.
      'POST_NOTIFICATIONS',
    ),
    // Libraries ask for these on behalf of features that the app does not use.
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_SETTINGS',
    ),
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
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: english.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/icon-notification.png',
      },
    ],
    // `cameraPermission: false` here would take the camera from the scanner too.
    [
      'expo-image-picker',
      { photosPermission: english.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    [
      'expo-calendar',
      { calendarPermission: english.NSCalendarsUsageDescription, remindersPermission: false },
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
