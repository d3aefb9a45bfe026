import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const introspected = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: join(__dirname, '..'),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: 'https://bus.example.test',
    },
  },
);
const { locales, _internal: internal } = JSON.parse(introspected);
const { infoPlist } = internal.modResults.ios;
const { manifest } = internal.modResults.android.manifest;

test('every question that iOS asks has our own reason, in both languages', () => {
  // The development client's, which a release build drops.
  const { NSLocalNetworkUsageDescription, ...released } = infoPlist;
  const reasons = Object.entries(released).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual(locales.en.ios);
  expect(Object.keys(locales.id.ios)).toEqual(Object.keys(locales.en.ios));
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

test('Android asks for no more than the features need, and allows neither backups nor plain HTTP', () => {
  const kept = manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((entry) => entry['tools:node'] !== 'remove');
  expect(kept.map((entry) => entry['android:name'].split('.').at(-1)).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'false',
  });
});

test('iOS may save a shared picture to the photos', () => {
  expect(infoPlist).toHaveProperty('NSPhotoLibraryAddUsageDescription');
});

test("the system's pickers and bars are dark on both phones", () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  expect(internal.modResults.android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
    _: 'dark',
  });
});

test("a run's notification has an icon of its own, where the launcher's would be a white square", () => {
  expect(manifest.application[0]['meta-data'].map(({ $ }) => $['android:name'])).toContain(
    'expo.modules.location.foreground_service_icon',
  );
});
