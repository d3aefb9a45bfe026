import { randomFillSync, randomUUID } from 'node:crypto';
import { fileSystem } from './disk.js';
import { expoFetch } from './network.js';
import { agreeing, ignoring } from './standIns.js';

/** A permission that is unasked at first, and that the user then grants. */
function permission({ granted }, name) {
  const read = async () => ({
    granted: granted.has(name),
    status: granted.has(name) ? 'granted' : 'undetermined',
    canAskAgain: true,
  });
  return {
    [`get${name}PermissionsAsync`]: read,
    [`request${name}PermissionsAsync`]() {
      granted.add(name);
      return read();
    },
  };
}

const location = (device) => ({
  ...permission(device, 'Foreground'),
  ...permission(device, 'Background'),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => null,
  hasStartedLocationUpdatesAsync: async (task) => device.locationTask === task,
  async startLocationUpdatesAsync(task) {
    if (!device.granted.has('Foreground')) throw new Error('Location has not been allowed');
    device.locationTask = task;
  },
  async stopLocationUpdatesAsync() {
    device.locationTask = null;
  },
});

function imageManipulator({ disk }, SharedObject) {
  class Context extends SharedObject {
    resize() {}
    async renderAsync() {
      const saveAsync = async () => ({
        uri: disk.addToCache(`ImageManipulator/${randomUUID()}.jpg`, disk.read(this.uri)),
      });
      return Object.assign(new SharedObject(), { saveAsync });
    }
  }
  return { Context, manipulate: (uri) => Object.assign(new Context(), { uri }) };
}

/** The system's picker, in which the user chooses `device.toPick`. */
const picker = (device, folder) => async () => {
  const { name, content, ...more } = device.toPick;
  const uri = device.disk.addToCache(`${folder}/${name}`, content);
  return { canceled: false, assets: [{ uri, name, size: content.length, ...more }] };
};

/** Expo's native modules, by package and name. */
export function expoModules(app, { SharedObject }) {
  const { build, device } = app;
  const { disk, handedOver } = device;
  const fonts = [];

  return {
    expo: { ExpoFetchModule: expoFetch(app, SharedObject) },
    'expo-application': { ExpoApplication: {} },
    'expo-asset': { ExpoAsset: { downloadAsync: async (uri) => uri } },
    'expo-brightness': {
      ExpoBrightness: {
        getBrightnessAsync: async () => device.brightness,
        setBrightnessAsync: async (level) => void (device.brightness = level),
        restoreSystemBrightnessAsync: async () => void (device.brightness = device.usersBrightness),
      },
    },
    'expo-calendar': {
      ExpoCalendar: { createEventInCalendarAsync: async (appointment) => void handedOver.push(appointment) },
    },
    'expo-camera': { ExpoCamera: permission(device, 'Camera') },
    'expo-clipboard': { ExpoClipboard: { setStringAsync: async (text) => void handedOver.push({ text }) } },
    'expo-constants': {
      ExponentConstants: {
        manifest: build.platform === 'android' ? JSON.stringify(build.config) : build.config,
        deviceName: 'Sample phone',
        executionEnvironment: 'bare',
      },
    },
    'expo-crypto': {
      ExpoCrypto: { getRandomValues: (bytes) => randomFillSync(bytes) },
      ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    },
    'expo-device': { ExpoDevice: {} },
    'expo-document-picker': { ExpoDocumentPicker: { getDocumentAsync: picker(device, 'DocumentPicker') } },
    'expo-file-system': { FileSystem: fileSystem(disk) },
    'expo-font': {
      ExpoFontLoader: { getLoadedFonts: () => fonts, loadAsync: async (name) => void fonts.push(name) },
    },
    'expo-haptics': { ExpoHaptics: { notificationAsync: async (kind) => void device.buzzes.push(kind) } },
    'expo-image-manipulator': { ExpoImageManipulator: imageManipulator(device, SharedObject) },
    'expo-image-picker': { ExponentImagePicker: { launchImageLibraryAsync: picker(device, 'ImagePicker') } },
    'expo-keep-awake': { ExpoKeepAwake: agreeing('activate', 'deactivate') },
    'expo-linear-gradient': { ExpoLinearGradient: {} },
    'expo-localization': {
      ExpoLocalization: { getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }] },
    },
    'expo-location': { ExpoLocation: location(device) },
    'expo-print': {
      ExpoPrint: { printToFileAsync: async ({ html }) => ({ uri: disk.addToCache('Print/page.pdf', html) }) },
    },
    'expo-secure-store': { ExpoSecureStore: {} },
    'expo-sharing': {
      ExpoSharing: { shareAsync: async (uri) => void handedOver.push({ uri, content: disk.read(uri) }) },
    },
    'expo-splash-screen': {
      ExpoSplashScreen: { ...agreeing('preventAutoHideAsync'), ...ignoring('hide') },
    },
    'expo-task-manager': {
      ExpoTaskManager: {
        EVENT_NAME: 'TaskManager.executeTask',
        notifyTaskFinishedAsync: async (_task, { eventId }) => void device.finishedTasks.add(eventId),
      },
    },
  };
}
