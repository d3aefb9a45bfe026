import { ApiError, readValidatorQr, signScan } from '@bus-ticket-running/contract';
import { DAY_MS, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { restoreAccount } from '../src/context/account';
import { readScan, restoreRides, useRides } from '../src/context/rides';
import { board, catchUp } from '../src/context/scanQueue';
import { api } from '../src/services/server/api';
import { session } from '../src/services/server/session';
import { isValidatorQr } from '../src/utils/rides';
import { busQr, signInOf, snapshotOf } from './support/boarding';

// The browser tests run this queue against the real server. These reach the moments that they cannot.
jest.mock('../src/services/server/api', () => ({ api: { scan: jest.fn(), getBoardingSnapshot: jest.fn() } }));

const failing = (code, status) => () => Promise.reject(new ApiError({ code }, status));
const noSignal = failing('no_connection');
const hanging = () => new Promise(() => {});

const tripOf = ({ qr, scannedAt }, more) => ({
  ...readValidatorQr(qr),
  id: `trip-${qr}`,
  status: 'paid',
  basis: 'fare',
  fareIdr: 3500,
  holderFareIdr: 3500,
  deviceId: session.read().deviceId,
  boardedAt: scannedAt,
  ...more,
});
const accepting = async (body) => ({ status: 'ok', trip: tripOf(body), balanceIdr: 6500 });
const keysSent = () => api.scan.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey);

async function signIn(userId, pass) {
  api.getBoardingSnapshot.mockImplementation(async () => snapshotOf(userId, pass));
  await session.write(signInOf(userId));
  await catchUp();
  api.getBoardingSnapshot.mockClear();
}

async function queueRide() {
  api.scan.mockImplementation(noSignal);
  expect(await board({ qr: busQr('a') })).toMatchObject({ status: 'queued' });
}

jest.useFakeTimers();
beforeAll(restoreAccount);
beforeEach(async () => {
  onlineManager.setOnline(true);
  await session.clear();
  await AsyncStorage.clear();
  await signIn('ayu');
});

test('a request that hangs is queued within 3 s, and resent as the same signed scan', async () => {
  api.scan.mockImplementation(hanging);
  const ended = jest.fn();
  board({ qr: busQr('a'), companions: 1 }).then(ended);
  await jest.advanceTimersByTimeAsync(2999);
  expect(ended.mock.lastCall[0]).toMatchObject({ status: 'queued', trip: { fareIdr: 7000 } });

  api.scan.mockImplementation(accepting);
  await catchUp();
  const [[first, { idempotencyKey, signal }], [again]] = api.scan.mock.calls;
  expect(signal.aborted).toBe(true);
  expect(first.signature).toBe(signScan(session.read().scanKey, idempotencyKey, first));
  expect([first.queued, again]).toEqual([false, { ...first, queued: true }]);
  expect(keysSent()).toEqual([idempotencyKey, idempotencyKey]);
  expect(useRides.getState()).toMatchObject({ queued: null, news: { ending: 'ok' } });
});

test('a crash in the middle of the request leaves the ride queued', async () => {
  let storedAtCrash;
  api.scan.mockImplementation(async (body) => {
    storedAtCrash = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return accepting(body);
  });
  await board({ qr: busQr('a') });
  expect(await readScan('ayu')).toBeNull();

  await AsyncStorage.multiSet(storedAtCrash);
  await restoreRides('ayu');
  expect(useRides.getState().queued).toMatchObject({
    idempotencyKey: keysSent()[0],
    ride: { fareIdr: 3500 },
  });
});

test('when NetInfo says offline, a covered ride is queued without waiting for a request', async () => {
  onlineManager.setOnline(false);
  expect(await board({ qr: busQr('a') })).toMatchObject({ status: 'queued' });
  expect(api.scan).not.toHaveBeenCalled();
});

test('neither a snapshot nor a new scan goes out ahead of a queued scan', async () => {
  await queueRide();
  await catchUp();
  expect(await board({ qr: busQr('b') })).toEqual({ status: 'one_pending' });
  expect(await board({ qr: busQr('a') })).toMatchObject({ status: 'duplicate', trip: { status: 'pending' } });
  expect(api.getBoardingSnapshot).not.toHaveBeenCalled();
  expect(new Set(keysSent()).size).toBe(1);

  api.scan.mockClear().mockImplementation(accepting);
  expect(await board({ qr: busQr('b') })).toMatchObject({ status: 'ok' });
  expect(api.scan.mock.calls.map(([{ qr }]) => qr)).toEqual([busQr('a'), busQr('b')]);
  expect(useRides.getState().news).toMatchObject({ ending: 'ok', ride: { validatorId: 'a' } });
});

test('a snapshot that was under way when a scan began is dropped', async () => {
  let answerSnapshot;
  api.getBoardingSnapshot.mockImplementation(() => new Promise((resolve) => (answerSnapshot = resolve)));
  const renewal = catchUp();
  await jest.advanceTimersByTimeAsync(0);
  api.scan.mockImplementation(accepting);
  await board({ qr: busQr('a') });

  answerSnapshot(snapshotOf('ayu'));
  await renewal;
  expect(useRides.getState().snapshot.accounts[1].balanceIdr).toBe(6500);
});

test.each([
  ['server_error', 0],
  ['unavailable', 503],
  ['too_many_attempts', 429],
  ['sign_in_needed', 401],
])('%s is no answer: the ride stays queued', async (code, status) => {
  await queueRide();
  api.scan.mockImplementation(failing(code, status));
  await catchUp();
  expect(await readScan('ayu')).toMatchObject({ ride: { status: 'pending' } });
  expect(useRides.getState().news).toBeNull();
});

test('a refusal ends a queued scan, and is still news after a restart', async () => {
  await queueRide();
  api.scan.mockImplementation(failing('validator_revoked', 410));
  await catchUp();
  await restoreRides('ayu');
  expect(useRides.getState()).toMatchObject({ queued: null, news: { refusal: 'validator_revoked' } });
});

test('a queued scan that the server will not add to a debt is told as not accepted', async () => {
  await queueRide();
  const shortfall = { networkCode: 'jogja_bus' };
  api.scan.mockImplementation(async () => ({ status: 'top_up_needed', shortfall, balanceIdr: 0 }));
  await catchUp();
  const news = { ending: 'refused', refusal: 'ride_already_owed' };
  expect(useRides.getState()).toMatchObject({ queued: null, news });
});

test('a queued ride waits through another account, and is sent when its own returns', async () => {
  await queueRide();
  await session.clear();
  api.scan.mockClear().mockImplementation(accepting);
  await signIn('budi');
  expect(useRides.getState().queued).toBeNull();
  expect(api.scan).not.toHaveBeenCalled();

  await session.clear();
  await signIn('ayu');
  expect(api.scan).toHaveBeenCalledTimes(1);
  expect(useRides.getState().news.ending).toBe('ok');
});

test("an answer that arrives after signing out does not reach the next account's screen", async () => {
  await queueRide();
  let answer;
  api.scan.mockImplementation((body) => new Promise((resolve) => (answer = () => resolve(accepting(body)))));
  const settling = catchUp();
  await jest.advanceTimersByTimeAsync(0);
  await session.clear();
  await signIn('budi');

  answer();
  await settling;
  expect(useRides.getState()).toMatchObject({ news: null, latest: null, snapshot: { trips: [] } });
  expect(await readScan('ayu')).not.toBeNull();
});

test.each([
  ['top_up_needed', busQr('a'), { balanceIdr: 3499 }],
  ['owed', busQr('a'), { owedIdr: 3500 }],
  ['typed_code', 'ABCD-1234', {}],
])('%s is not boarded offline, nor sent unasked, and is retried under its key', async (whyNot, qr, pass) => {
  await signIn('ayu', pass);
  api.scan.mockImplementation(noSignal);
  const outcome = await board({ qr });
  expect(outcome).toMatchObject({ status: 'unanswered', whyNot });
  await catchUp();
  expect(api.scan).toHaveBeenCalledTimes(1);

  await board({ qr });
  jest.advanceTimersByTime(6 * MINUTE_MS);
  await board({ qr }, outcome.scan);
  await board({ qr });
  const [key] = keysSent();
  expect(keysSent().map((sent) => sent === key)).toEqual([true, true, true, false]);
});

test("a ticket's last ride covers one scan, and not the offline one after it", async () => {
  const validity = { validFrom: toIso(Date.now() - DAY_MS), validUntil: toIso(Date.now() + DAY_MS) };
  const ticket = { id: 't', networkCode: 'jogja_bus', type: 'multi', ridesLeft: 1, ...validity };
  await signIn('ayu', { balanceIdr: 0, tickets: [ticket] });
  api.scan.mockImplementation(async (body) => ({
    status: 'ok',
    trip: tripOf(body, { basis: 'ticket', ticketId: 't' }),
    ticket: { ridesLeft: 0 },
    balanceIdr: 0,
  }));
  onlineManager.setOnline(false);
  expect(await board({ qr: busQr('a') })).toMatchObject({ status: 'queued', trip: { basis: 'ticket' } });

  api.getBoardingSnapshot.mockImplementation(noSignal);
  await expect(catchUp()).rejects.toThrow(ApiError);
  api.scan.mockImplementation(noSignal);
  expect(await board({ qr: busQr('b') })).toMatchObject({ status: 'unanswered', whyNot: 'top_up_needed' });
});

test('with no signal, a fare above the one shown is asked about, and is queued only once agreed', async () => {
  api.scan.mockImplementation(noSignal);
  const asTwo = { qr: busQr('a'), companions: 1 };
  expect(await board({ ...asTwo, expectedFareIdr: 3500 })).toMatchObject({
    code: 'price_changed',
    details: { priceIdr: 7000 },
  });
  expect(useRides.getState().queued).toBeNull();
  expect(await board({ ...asTwo, expectedFareIdr: 7000 })).toMatchObject({ status: 'queued' });
  expect(api.scan.mock.calls.map(([body]) => body.expectedFareIdr)).toEqual([3500, 7000]);
  expect(new Set(keysSent()).size).toBe(2);
});

test('a scan among calls to catch up, however they interleave, boards once behind the queued ride', async () => {
  for (let turns = 0; turns < 60; turns += 1) {
    await signIn('ayu');
    await queueRide();
    api.scan.mockClear().mockImplementation(accepting);
    const scans = [board({ qr: busQr('b') }), board({ qr: busQr('b') })];
    for (let turn = 0; turn < turns; turn += 1) await null;
    await catchUp();
    expect(await Promise.all(scans)).toMatchObject([{ status: 'ok' }, { status: 'ok' }]);
    expect(api.scan.mock.calls.map(([{ qr }]) => qr)).toEqual([busQr('a'), busQr('b')]);
  }
});

test('a rider does not wait at the door for a queued ride whose request hangs', async () => {
  await queueRide();
  api.scan.mockImplementation(hanging);
  const ended = jest.fn();
  board({ qr: busQr('b') }).then(ended);
  await jest.advanceTimersByTimeAsync(2999);
  expect(ended).toHaveBeenCalledWith({ status: 'one_pending' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  api.scan.mockImplementation(accepting);
  expect(await board({ qr: busQr('b') })).toMatchObject({ status: 'ok' });
});

test('a step that throws does not jam the queue', async () => {
  api.scan.mockResolvedValue({ status: 'from a captive portal' });
  await expect(board({ qr: busQr('a') })).rejects.toThrow(TypeError);
  api.scan.mockImplementation(accepting);
  expect(await board({ qr: busQr('b') })).toMatchObject({ status: 'ok' });
});

test('a ride that cannot be stored is not queued', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  api.scan.mockImplementation(noSignal);
  expect(await board({ qr: busQr('a') })).toMatchObject({ status: 'unanswered', whyNot: 'no_copy' });
});

test('a fare whose answer was lost is found in the next snapshot', async () => {
  await signIn('ayu', { balanceIdr: 0 });
  api.scan.mockImplementation(noSignal);
  const { scan } = await board({ qr: busQr('a') });
  const elsewhere = tripOf(scan.body, { id: 'elsewhere', deviceId: 'another-phone' });
  await signIn('ayu', { trips: [elsewhere, tripOf(scan.body)] });
  expect(useRides.getState().news).toEqual({ ending: 'found', ride: tripOf(scan.body) });
});

test('a code too long to fit in a pending proof is not one of ours', () => {
  expect([busQr('a'), busQr('a'.repeat(2000))].map(isValidatorQr)).toEqual([true, false]);
});
