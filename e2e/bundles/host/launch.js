import { startEngine } from './engine.js';
import { createExpo } from './native/expoCore.js';
import { libraryModules } from './native/libraries.js';
import { reactNativeModules } from './native/reactNative.js';
import { linkedEntries } from './native/standIns.js';
import { createViews } from './native/views.js';

/** Starts the app's process on `device`, as `link` would if there is one. It has no screen until `show`. */
export function launchApp(build, device, link) {
  const engine = startEngine(device.report);
  const views = createViews({ build, device, engine });
  const app = { build, device, engine, views, link };
  const modules = linkedEntries(build, { 'react-native': reactNativeModules(app), ...libraryModules(app) });
  const toTurboModule = (standIn) =>
    Object.hasOwn(standIn, 'getConstants')
      ? { ...standIn, getConstants: () => engine.adopt(standIn.getConstants()) }
      : standIn;

  Object.assign(engine.global, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [], genericDirectEventTypes: {} }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    nativeModuleProxy: Object.fromEntries(modules.map(([name, standIn]) => [name, toTurboModule(standIn)])),
    nativeFabricUIManager: views.manager,
    __nativeComponentRegistry__hasComponent: views.exists,
    expo: createExpo(app),
  });
  engine.run(build.script);

  const surface = engine.adopt({ rootTag: 1, initialProps: {}, fabric: true });
  const show = () => engine.call(() => engine.global.RN$AppRegistry.runApplication('main', surface));
  return { ...app, show };
}
