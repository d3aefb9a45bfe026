import { ApiError } from '@bus-ticket-running/contract';
import { figuresOf, HOUR_MS, MINUTE_MS, trackOf, unpackFixes } from '@bus-ticket-running/rules';
import { runningPositions } from '../../../e2e/support/positions';
import { androidStorage } from './support/androidStorage';
import { signInOf } from './support/boarding';

// No screen is mounted in this file. What is named `mock…` is the phone, and outlives a crash of the app.
let mockStorage, mockTask, mockGpsOptions, mockSession;
const mockAppState = { currentState: 'background', addEventListener: jest.fn() };
const mockApi = { saveRun: jest.fn(), getRun: async () => ({}) };
const mockStartGps = jest.fn();
const mockIsLocationOn = jest.fn(async () => true);

jest.mock('@react-native-async-storage/async-storage', () => mockStorage);
jest.mock('react-native/Libraries/AppState/AppState', () => ({ __esModule: true, default: mockAppState }));
jest.mock('expo-task-manager', () => ({ defineTask: (_, task) => (mockTask = task) }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: () => mockIsLocationOn(),
  hasStartedLocationUpdatesAsync: async () => mockGpsOptions !== null,
  startLocationUpdatesAsync: (...input) => mockStartGps(...input),
  stopLocationUpdatesAsync: async () => (mockGpsOptions = null),
}));
jest.mock('../src/services/server/api', () => ({ api: mockApi }));
jest.mock('../src/services/storage/vault', () => ({
  vault: {
    read: async () => mockSession,
    write: async (_, session) => (mockSession = session),
    erase: async () => (mockSession = null),
    watch() {},
  },
}));

const START_MS = Date.parse('2027-03-01T05:30:00+07:00');
const FIGURES = ['distanceM', 'movingSec', 'avgPaceSecPerKm'];

let app;
const runs = () => app.useRuns.getState();
const liveFigures = () => Object.fromEntries(FIGURES.map((name) => [name, runs().live[name]]));
const positions = (seconds, more) => runningPositions({ startMs: START_MS, seconds, ...more });
const finish = () => app.finishRun(() => ({ title: 'Sample run', city: 'jogja' }));
const sentFixes = () => unpackFixes(mockApi.saveRun.mock.lastCall[0].packed);
const runKeys = () => [...mockStorage.values.keys()].filter((key) => key.startsWith('run'));
const failing = (code, status) => () => Promise.reject(new ApiError({ code }, status));

/** Starts the app afresh, as the system does for a background task: only its modules are loaded. */
function launchUnseen() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  app = Object.assign(
    {},
    require('../src/context/account'),
    require('../src/context/recorder'),
    require('../src/context/rides'),
    require('../src/context/runs'),
    require('../src/context/runUploads'),
    require('../src/services/server/session'),
  );
  app.watchPositions();
}

async function launch() {
  launchUnseen();
  await app.restoreAccount();
}

async function deliver(locations) {
  jest.setSystemTime(Math.max(Date.now(), ...locations.map(({ timestamp }) => timestamp)));
  await mockTask({ data: { locations } });
}

async function deliverInBatches(all, size) {
  for (let index = 0; index < all.length; index += size) await deliver(all.slice(index, index + size));
}

jest.useFakeTimers();
beforeEach(async () => {
  jest.setSystemTime(START_MS);
  [mockStorage, mockGpsOptions, mockSession] = [androidStorage(), null, signInOf('ayu')];
  mockAppState.currentState = 'background';
  mockStartGps.mockImplementation(async (_, options) => (mockGpsOptions = options));
  mockApi.saveRun.mockImplementation(async () => ({ id: 'saved' }));
  await launch();
  await app.startRun();
});

describe('the background task', () => {
  test('asks for a foreground service that the system does not pause, and only while recording', async () => {
    expect(mockGpsOptions).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Recording your run' },
    });
    await app.pauseRun();
    expect(mockGpsOptions).toBeNull();
  });

  test('makes the same run of batches that are late, repeated and out of order', async () => {
    const all = positions(1800);
    const batches = Array.from({ length: 61 }, (_, index) => all.slice(index * 30, index * 30 + 30));
    const late = batches.filter((_, index) => index % 5 === 2);
    for (const [index, batch] of batches.entries()) {
      if (!late.includes(batch)) await deliver([...batch].reverse());
      if (index % 7 === 3) await deliver([...batch, ...batch]);
    }
    await mockTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } });
    for (const batch of late.reverse()) await deliver(batch);

    const expected = { distanceM: 5000, movingSec: 1800, avgPaceSecPerKm: 360 };
    expect(liveFigures()).toEqual(expected);
    await finish();
    await app.sendRuns();
    expect(sentFixes().map(({ t }) => t)).toEqual(all.map(({ timestamp }) => timestamp));
    expect(figuresOf(trackOf(sentFixes()))).toMatchObject(expected);
  });

  test('loses nothing when the system ends the app after every batch', async () => {
    const all = positions(360);
    for (let index = 0; index < all.length; index += 37) {
      launchUnseen();
      await deliver(all.slice(index, index + 37));
    }
    await launch();
    expect(liveFigures()).toMatchObject({ distanceM: 1000, movingSec: 360 });
  });

  test('counts nothing across a pause, whenever its fixes come and whatever the clock says', async () => {
    const all = positions(1080, { startMs: START_MS + 7 * MINUTE_MS });
    const deliverAt = async (second, batch) => {
      jest.setSystemTime(START_MS + second * 1000);
      await mockTask({ data: { locations: batch } });
    };
    await deliverAt(350, all.slice(0, 351));
    jest.setSystemTime(START_MS + 360_000);
    await app.pauseRun();
    jest.setSystemTime(START_MS + 720_000);
    await app.resumeRun();
    await deliverAt(720, all.slice(720, 721));
    await deliverAt(1080, all.slice(351));
    expect(liveFigures()).toMatchObject({ distanceM: 2000, movingSec: 720 });
    expect(runs().live.route).toHaveLength(2);
  });

  test('leaves out the last known position, and altitudes that the phone did not measure', async () => {
    const [atHome] = positions(0, { startMs: START_MS - 10 * MINUTE_MS, from: { lat: -7.79, lng: 110.36 } });
    const level = positions(360).map(({ timestamp, coords }, second) => ({
      timestamp,
      coords: {
        ...coords,
        ...(second % 100 < 50 ? { altitude: 110 } : { altitude: 0, altitudeAccuracy: 0 }),
      },
    }));
    await deliver([atHome]);
    await deliver([atHome]);
    await deliver(level);
    expect(runs().live).toMatchObject({ distanceM: 1000, elevGainM: 0 });
  });

  test('turns off a GPS that was left on with no run', async () => {
    await mockStorage.multiRemove(runKeys());
    launchUnseen();
    await deliver(positions(1));
    expect([mockGpsOptions, runKeys()]).toEqual([null, []]);
  });

  test('pauses, saying why, if the GPS will not start', async () => {
    await app.pauseRun();
    mockStartGps.mockRejectedValueOnce(new Error('Location services are disabled'));
    await app.resumeRun();
    expect(runs().recording).toMatchObject({ status: 'paused', why: 'noGps' });
  });

  test('pauses too if location was turned off, where Android would start and stay silent', async () => {
    mockIsLocationOn.mockResolvedValueOnce(false);
    await app.steerGps();
    expect(runs().recording).toMatchObject({ status: 'paused', why: 'noGps' });
  });

  test('goes on when Android refuses a restart from behind the lock screen, but not a first start', async () => {
    mockStartGps.mockRejectedValue({ code: 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED' });
    await app.steerGps();
    expect(runs().recording.status).toBe('recording');

    await app.pauseRun();
    await app.resumeRun();
    expect(runs().recording).toMatchObject({ status: 'paused', why: 'noGps' });
  });
});

describe('autosave', () => {
  test('in front, writes every 10 s, so a crash costs no more', async () => {
    mockAppState.currentState = 'active';
    const writes = jest.spyOn(mockStorage, 'multiSet');
    for (const position of positions(125)) {
      await deliver([position]);
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(writes).toHaveBeenCalledTimes(12);
    await launch();
    expect(runs().live.movingSec).toBe(119);
  });

  test('six hours at a fix a second, then a crash: the run is recovered and the scan queue is intact', async () => {
    const scan = { idempotencyKey: 'k', body: { qr: 'bus' }, ride: { fareIdr: 3500 } };
    await app.storeScan('ayu', scan);
    const writes = jest.spyOn(mockStorage, 'multiSet');
    await deliverInBatches(positions(6 * 3600, { wobbleM: 2 }), 10);
    const live = runs().live;
    expect(live.distanceM).toBeGreaterThan(60_000);
    expect(Math.max(...writes.mock.calls.map(([pairs]) => pairs.flat().join('').length))).toBeLessThan(2000);

    jest.setSystemTime(Date.now() + HOUR_MS);
    await launch();
    expect(runs()).toMatchObject({ live, recording: { status: 'paused', why: 'interrupted' } });
    expect(app.useRides.getState().queued).toEqual(scan);
    expect(mockStorage.usedBytes).toBeLessThan(500_000);

    await finish();
    const [finished] = runs().unsent;
    await app.sendRuns();
    expect(sentFixes()).toHaveLength(6 * 3600 + 1);
    expect(finished).toMatchObject(figuresOf(trackOf(sentFixes())));
    expect(runKeys()).toEqual(['runs']);
  });

  test('goes on without counting the gap if the system revives the app, but not hours later', async () => {
    const all = positions(1080);
    await deliver(all.slice(0, 361));
    jest.setSystemTime(all[720].timestamp);
    launchUnseen();
    await deliver(all.slice(720));
    expect(runs()).toMatchObject({ recording: { status: 'recording' }, live: { distanceM: 2000 } });

    jest.setSystemTime(START_MS + 5 * HOUR_MS);
    launchUnseen();
    await deliver(positions(60, { startMs: Date.now() }));
    expect(runs()).toMatchObject({ recording: { status: 'paused' }, live: { distanceM: 2000 } });
    expect(mockGpsOptions).toBeNull();
  });

  test('stops at its limits with half of the storage still free', async () => {
    await deliverInBatches(positions(100_100, { wobbleM: 3 }), 5000);
    expect(runs().recording).toMatchObject({ status: 'paused', why: 'longest' });
    await finish();
    await app.startRun();
    await deliverInBatches(positions(25_000, { startMs: Date.now() + 1000, wobbleM: 3 }), 1000);
    await app.resumeRun();
    expect(runs()).toMatchObject({ recording: { status: 'paused', why: 'noRoom' }, isUnsaved: false });
    expect(mockStorage.usedBytes).toBeLessThan(mockStorage.roomBytes / 2);

    await app.sendRuns();
    await app.resumeRun();
    expect(runs().recording.status).toBe('recording');
  });

  test('with the disk full says so, catches up later, and still sends the whole run', async () => {
    const all = positions(720);
    mockStorage.roomBytes = 0;
    await deliver(all.slice(0, 200));
    expect(runs().isUnsaved).toBe(true);
    mockStorage.roomBytes = Infinity;
    await deliver(all.slice(200, 361));
    await launch();
    expect(runs()).toMatchObject({ isUnsaved: false, live: { distanceM: 1000 } });

    mockStorage.roomBytes = 0;
    await deliver(all.slice(361));
    await finish();
    await app.sendRuns();
    expect(sentFixes()).toHaveLength(all.length);
  });

  test('a damaged chunk costs only its own minute', async () => {
    await deliver(positions(359));
    mockStorage.values.set(
      runKeys().find((key) => key.endsWith('.2')),
      '{damaged',
    );
    await launch();
    expect(runs().trace.byTime.size).toBe(300);
  });
});

describe('a finished run', () => {
  beforeEach(async () => {
    await deliver(positions(400));
    await finish();
  });

  test('is sent as the same call until it is answered, across restarts', async () => {
    mockApi.saveRun.mockImplementationOnce(failing('no_connection'));
    await Promise.all([app.sendRuns(), app.sendRuns()]);
    await launch();
    await app.sendRuns();
    await launch();
    await app.sendRuns();
    const [first, ...later] = mockApi.saveRun.mock.calls;
    expect(later).toEqual([first]);
    expect(runs().unsent).toEqual([]);
  });

  test('that is refused is kept for its runner, and holds up no other', async () => {
    await app.startRun();
    await deliver(positions(400, { startMs: Date.now() + 1000 }));
    await finish();
    mockApi.saveRun.mockImplementationOnce(failing('run_too_short', 422));
    await app.sendRuns();
    await app.sendRuns();
    expect(mockApi.saveRun).toHaveBeenCalledTimes(2);
    expect(runs().unsent).toMatchObject([{ refusal: 'run_too_short' }]);
  });

  test('is erased by signing out, with the run under way', async () => {
    await app.startRun();
    await deliver(positions(100, { startMs: Date.now() + 1000 }));
    await app.session.clear();
    await deliver(positions(5, { startMs: Date.now() + 1000 }));
    expect([runKeys(), mockGpsOptions]).toEqual([[], null]);
  });

  test("waits through a sign-in that the server ended, and through another account's visit", async () => {
    await app.session.clear({ refused: true });
    await app.sendRuns();
    await launch();
    await app.session.write(signInOf('ayu'));
    expect(runs().unsent).toHaveLength(1);

    await app.startRun();
    await deliver(positions(100, { startMs: Date.now() + 1000 }));
    const underWay = liveFigures();
    await app.session.clear({ refused: true });
    await app.session.write(signInOf('budi'));
    await app.sendRuns();
    expect([runs().unsent, runs().recording, mockApi.saveRun.mock.calls]).toEqual([[], null, []]);
    await app.startRun();
    await app.discardRun();
    await app.session.clear();

    await launch();
    await app.session.write(signInOf('ayu'));
    await app.sendRuns();
    expect(sentFixes()).toHaveLength(401);
    expect([runs().recording.status, liveFigures()]).toEqual(['paused', underWay]);
  });

  test('that was set aside is erased with its account', async () => {
    await app.session.clear({ refused: true });
    await app.session.write(signInOf('budi'));
    await app.eraseRunsOf('ayu');
    expect([runKeys(), runs().setAside, runs().userId]).toEqual([['runs'], {}, 'budi']);
  });
});
