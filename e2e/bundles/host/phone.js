import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { launchApp } from './launch.js';
import { createDisk } from './native/disk.js';
import { signalOf } from './native/libraries.js';
import { request } from './native/network.js';
import { isField, nameOf, shownIn, takesPresses, wordsOf } from './screen.js';

const PATIENCE_MS = 20_000;
const LOOK_EVERY_MS = 15;

/** What outlives the app's process, and what a test may look at. */
const createDevice = () => ({
  storage: new Map(),
  secrets: new Map(),
  disk: createDisk(),
  requests: [],
  sockets: new Map(),
  hasSignal: true,
  appState: 'background',
  granted: new Set(),
  locationTask: null,
  finishedTasks: new Set(),
  usersBrightness: 0.4,
  brightness: 0.4,
  buzzes: [],
  /** The `{ name, content }` that the user chooses in the next picker. */
  toPick: null,
  /** What went to other apps: shared files, links, appointments and copied text. */
  handedOver: [],
});

const matches = (text, wanted) => (typeof wanted === 'string' ? text === wanted : wanted.test(text));

/** A phone with `build` installed. Whatever waits on it fails as soon as the app throws, warns or logs an error. */
export function createPhone(build, serverUrl) {
  const faults = new Set();
  const device = { ...createDevice(), serverUrl, report: (fault) => faults.add(String(fault)) };
  let app = null;

  const shown = () => shownIn(app?.views.roots() ?? []);
  const linkTo = (path) => `${build.config.scheme}://${path}`;
  const followLink = (path) => app.engine.emit('url', { url: linkTo(path) });
  const dropSockets = () => device.sockets.forEach((socket) => socket.terminate());

  function expectNoFault() {
    const found = [...faults].map(build.readTrace);
    faults.clear();
    if (found.length > 0) throw new Error(`The ${build.platform} app failed:\n${found.join('\n\n')}`);
  }

  async function until(what, find) {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline;) {
      await sleep(LOOK_EVERY_MS);
      expectNoFault();
      const found = await find();
      if (found) return found;
    }
    throw new Error(`Waited in vain for ${what}. The screen says: ${wordsOf(shown()).join(' | ')}`);
  }

  // The last is the one on top, such as a dialog's button.
  const findView = (what, isWanted) => until(what, () => shown().findLast(isWanted));
  const findNamed = (name, isKind) => findView(name, (view) => isKind(view) && matches(nameOf(view), name));
  const shows = (wanted) =>
    wordsOf(shown()).find((line) => (typeof wanted === 'string' ? line.includes(wanted) : wanted.test(line)));

  function setAppState(state) {
    device.appState = state;
    app?.engine.emit('appStateDidChange', { app_state: state });
  }

  function kill() {
    app?.engine.stop();
    app = null;
    dropSockets();
    setAppState('background');
  }

  return {
    device,
    until,
    shows,
    expectNoFault,
    setAppState,
    kill,
    see: (wanted) => until(wanted, () => shows(wanted)),

    /** Starts the app afresh, from its icon or from a link to `path`. */
    launch(path) {
      kill();
      setAppState('active');
      app = launchApp(build, device, path && linkTo(path));
      app.show();
    },

    followLink,

    /** Follows a link, and waits until the screen that was in front no longer is. */
    async leaveFor(path) {
      const { tag } = shown().find(({ name }) => name === 'RCTText');
      followLink(path);
      await until(`${path} to open`, () => shown().every((view) => view.tag !== tag));
    },

    async press(name) {
      const view = await findNamed(name, takesPresses);
      const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timestamp: performance.now() };
      app.views.send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
      app.views.send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    },

    async type(label, text) {
      const field = await findNamed(label, isField);
      app.views.send(field, 'topChange', { text, eventCount: field.props.mostRecentEventCount + 1 });
    },

    /** Holds a QR before the camera. */
    async showQr(data) {
      const isReading = ({ name, props }) => name.includes('ExpoCamera') && props.barcodeScannerEnabled;
      app.views.send(await findView('the camera', isReading), 'topBarcodeScanned', { type: 'qr', data });
    },

    /** Submits the form of the page in the webview. */
    async submitPage(fields) {
      const { props } = await findView('a webview', ({ name }) => name === 'RNCWebView');
      const { uri } = props.newSource;
      await request(app, uri);
      await request(app, uri, { method: 'POST', body: new URLSearchParams(fields) });
    },

    setSignal(hasSignal) {
      device.hasSignal = hasSignal;
      if (!hasSignal) dropSockets();
      app?.engine.emit('netInfo.networkStatusDidChange', signalOf(device));
    },

    /** Hands `locations` to the background task, starting the app with no screen if it is not running. */
    async deliverPositions(locations) {
      const taskName = await until('location updates to start', () => device.locationTask);
      const { engine } = (app ??= launchApp(build, device));
      const tasks = engine.global.expo.modules.ExpoTaskManager;
      const eventId = randomUUID();
      const event = engine.adopt({ data: { locations }, error: null, executionInfo: { eventId, taskName } });
      engine.call(() => tasks.emit(tasks.EVENT_NAME, event));
      await until('the background task to finish', () => device.finishedTasks.has(eventId));
    },
  };
}
