import { networking, webSockets } from './network.js';
import { constants, EMITS, ignoring, SCREEN } from './standIns.js';

/** Nothing is drawn, so an animation ends at once, unless it is endless. */
const animations = (engine) => ({
  ...EMITS,
  ...ignoring('createAnimatedNode', 'dropAnimatedNode', 'connectAnimatedNodes', 'disconnectAnimatedNodes'),
  ...ignoring('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView', 'restoreDefaultValues'),
  ...ignoring('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue', 'stopAnimation'),
  ...ignoring('addAnimatedEventToView', 'removeAnimatedEventFromView', 'setAnimatedNodeValue'),
  ...ignoring('startOperationBatch', 'finishOperationBatch', 'getValue'),
  startAnimatingNode(_id, _node, { iterations, toValue }, onEnd) {
    if (iterations !== -1) engine.soon(onEnd, { finished: true, value: toValue });
  },
});

const linking = ({ device, link }) => ({
  ...EMITS,
  getInitialURL: async () => link ?? null,
  openURL: async (url) => void device.handedOver.push({ url }),
});

const no = (answer) => answer(false);

const ONLY_ON = {
  android: (app, reactNativeVersion) => ({
    PlatformConstants: constants({ Version: 34, Release: '14', Model: 'Sample phone', reactNativeVersion }),
    NativeAnimatedModule: animations(app.engine),
    IntentAndroid: linking(app),
    DeviceEventManager: ignoring('invokeDefaultBackPressHandler'),
    SoundManager: ignoring('playTouchSound'),
    PermissionsAndroid: { requestPermission: async () => 'granted' },
    AccessibilityInfo: {
      isReduceMotionEnabled: no,
      isTouchExplorationEnabled: no,
      ...ignoring('announceForAccessibility'),
    },
    StatusBarManager: {
      ...constants({ HEIGHT: 24 }),
      ...ignoring('setStyle', 'setHidden', 'setColor', 'setTranslucent'),
    },
  }),
  ios: (app, reactNativeVersion) => ({
    PlatformConstants: constants({
      osVersion: '18.0',
      systemName: 'iOS',
      interfaceIdiom: 'phone',
      reactNativeVersion,
    }),
    NativeAnimatedTurboModule: animations(app.engine),
    LinkingManager: linking(app),
    KeyboardObserver: EMITS,
    AccessibilityManager: {
      getCurrentReduceMotionState: no,
      getCurrentVoiceOverState: no,
      ...ignoring('announceForAccessibility'),
    },
    StatusBarManager: {
      ...EMITS,
      ...constants({ HEIGHT: 47 }),
      ...ignoring('setStyle', 'setHidden', 'setNetworkActivityIndicatorVisible'),
    },
  }),
};

/** React Native's own native modules, by name. */
export function reactNativeModules(app) {
  const { build, device, engine, views } = app;
  const [major, minor, patch] = build.reactNativeVersion.split('.').map(Number);
  const frameOf = ({ methodName, file, lineNumber, column }) =>
    `    at ${methodName} (${file}:${lineNumber}:${column + 1})`;

  return {
    ...ONLY_ON[build.platform](app, { major, minor, patch }),
    Appearance: { ...EMITS, getColorScheme: () => 'dark' },
    AppState: {
      ...EMITS,
      getConstants: () => ({ initialAppState: device.appState }),
      getCurrentAppState: (answer) => answer({ app_state: device.appState }),
    },
    BlobModule: { ...constants({}), ...ignoring('addNetworkingHandler', 'removeWebSocketHandler') },
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN }, isEdgeToEdge: true }),
    ExceptionsManager: {
      reportException: ({ message, stack }) => device.report([message, ...stack.map(frameOf)].join('\n')),
    },
    FileReaderModule: {},
    I18nManager: constants({ isRTL: false }),
    ImageLoader: {},
    NativeDOMCxx: views.dom,
    NativeMicrotasksCxx: { queueMicrotask: (task) => queueMicrotask(() => engine.call(task)) },
    // With no answer, each flag takes its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    Networking: networking(app),
    SourceCode: constants({
      scriptURL: build.platform === 'ios' ? 'file:///app/main.jsbundle' : 'assets://index.android.bundle',
    }),
    WebSocketModule: webSockets(app),
  };
}
