import { constants, EMITS, ignoring } from './standIns.js';

export const signalOf = ({ hasSignal }) => ({
  type: hasSignal ? 'cellular' : 'none',
  isConnected: hasSignal,
});

function asyncStorage({ device: { storage }, engine }) {
  const answering =
    (task) =>
    (...args) =>
      engine.soon(() => args.at(-1)(null, engine.adopt(task(args[0]) ?? null)));
  return {
    getAllKeys: answering(() => [...storage.keys()]),
    multiGet: answering((keys) => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: answering((pairs) => pairs.forEach(([key, value]) => storage.set(key, value))),
    multiRemove: answering((keys) => keys.forEach((key) => storage.delete(key))),
  };
}

const keychain = ({ device: { secrets } }) => ({
  getGenericPasswordForOptions: async ({ service }) => secrets.get(service) ?? false,
  setGenericPasswordForOptions: async ({ service }, username, password) => {
    secrets.set(service, { username, password });
    return { service };
  },
  resetGenericPasswordForOptions: async ({ service }) => secrets.delete(service),
});

/** There is no second thread: a worklet is taken, and never runs. */
function installWorklets({ engine }) {
  const handle = () => engine.adopt({});
  const known = {
    getStaticFeatureFlag: () => false,
    createSynchronizable: () =>
      Object.assign(
        handle(),
        { __synchronizableRef: true },
        ignoring('getDirty', 'getBlocking', 'setBlocking', 'lock', 'unlock'),
      ),
  };
  engine.global.__workletsModuleProxy = new Proxy(known, { get: (_, name) => known[name] ?? handle });
  return true;
}

function installReanimated({ engine }) {
  engine.global.__reanimatedModuleProxy = {
    getStaticFeatureFlag: () => false,
    getSettledUpdates: () => [],
    ...ignoring('setDynamicFeatureFlag', 'registerEventHandler', 'unregisterEventHandler'),
    ...ignoring(
      'registerCSSKeyframes',
      'unregisterCSSKeyframes',
      'applyCSSAnimations',
      'unregisterCSSAnimations',
    ),
    ...ignoring('runCSSTransition', 'unregisterCSSTransition'),
    ...ignoring('setViewStyle', 'markNodeAsRemovable', 'unmarkNodeAsRemovable'),
  };
  return true;
}

/** The native modules of libraries that are not Expo's, by package and name. */
export const libraryModules = (app) => ({
  '@react-native-async-storage/async-storage': { RNCAsyncStorage: asyncStorage(app) },
  '@react-native-community/datetimepicker':
    app.build.platform === 'android'
      ? { RNCDatePicker: {}, RNCTimePicker: {}, RNCMaterialDatePicker: {}, RNCMaterialTimePicker: {} }
      : {},
  '@react-native-community/netinfo': {
    RNCNetInfo: { ...EMITS, ...ignoring('configure'), getCurrentState: async () => signalOf(app.device) },
  },
  'react-native-gesture-handler': {
    RNGestureHandlerModule: {
      install: () => true,
      ...ignoring(
        'createGestureHandler',
        'attachGestureHandler',
        'updateGestureHandler',
        'dropGestureHandler',
      ),
      ...ignoring('handleSetJSResponder', 'handleClearJSResponder', 'flushOperations'),
    },
  },
  'react-native-keychain': { RNKeychainManager: keychain(app) },
  'react-native-maps': { RNMapsAirModule: {} },
  'react-native-reanimated': { ReanimatedModule: { installTurboModule: () => installReanimated(app) } },
  'react-native-safe-area-context': { RNCSafeAreaContext: constants({}) },
  'react-native-screens': { RNSModule: {} },
  'react-native-view-shot': {
    RNViewShot: {
      async captureRef() {
        const uri = app.device.disk.addToCache('view.png', 'A picture of a view');
        // iOS answers with a bare path.
        return app.build.platform === 'ios' ? new URL(uri).pathname : uri;
      },
    },
  },
  'react-native-webview': { RNCWebViewModule: ignoring('shouldStartLoadWithLockIdentifier') },
  'react-native-worklets': {
    WorkletsModule: { installTurboModule: () => installWorklets(app), start: () => true },
  },
});
