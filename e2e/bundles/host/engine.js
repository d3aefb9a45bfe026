import { constants, createContext, runInContext } from 'node:vm';

const FRAME_MS = 16;
const WARNING = 2;
const NOT_IN_HERMES = [
  'WebAssembly',
  'FinalizationRegistry',
  'Array.prototype.toSorted',
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'].map(
    (name) => `Intl.${name}`,
  ),
];

/** A JavaScript world with only what Hermes and React Native's C++ give a bundle. `stop` ends it at once. */
export function startEngine(onFault) {
  // An ordinary global object: Node's wrapped one would run React Native's lazy getters, and swallow their errors.
  const global = createContext(constants.DONT_CONTEXTIFY);
  runInContext(NOT_IN_HERMES.map((name) => `delete globalThis.${name};`).join(''), global);
  const timers = new Map();
  let lastTimerId = 0;
  let isRunning = true;

  /** Every call from the native side into the app goes through here. */
  function call(task, ...args) {
    try {
      if (isRunning) task(...args);
    } catch (error) {
      onFault(error.stack ?? error);
    }
  }

  const timerOf =
    (start) =>
    (task, ms, ...args) => {
      if (isRunning) timers.set(++lastTimerId, start(call, ms, task, ...args));
      return lastTimerId;
    };
  const later = timerOf(setTimeout);
  const clear = (id) => clearTimeout(timers.get(id));

  Object.assign(global, {
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
      getRuntimeProperties: () => ({}),
    },
    TextEncoder,
    atob,
    btoa,
    setTimeout: later,
    setInterval: timerOf(setInterval),
    requestAnimationFrame: (draw) => later(() => draw(performance.now()), FRAME_MS),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
    nativePerformanceNow: () => performance.now(),
    // An error that is logged reaches `ExceptionsManager`, with its stack.
    nativeLoggingHook: (message, level) => level === WARNING && onFault(message),
  });

  /** Plain data as the app's own objects, which `instanceof` accepts there. */
  const adopt = (value) => global.JSON.parse(JSON.stringify(value));

  return {
    global,
    call,
    adopt,
    soon: (task, ...args) => later(task, 0, ...args),
    run: (script) => call(() => script.runInContext(global)),
    emit: (name, event) => call(() => global.__rctDeviceEventEmitter.emit(name, adopt(event))),
    isRunning: () => isRunning,
    stop() {
      isRunning = false;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
