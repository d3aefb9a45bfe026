import { ApiError } from '@bus-ticket-running/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { awaitReply, newIntent, restoreIntents, sendIntent, useIntents } from '../src/context/intents';
import { api } from '../src/services/server/api';

jest.mock('../src/services/server/api', () => ({ api: { moveMoney: jest.fn() } }));
jest.mock('../src/services/server/session', () => ({ session: { read: () => ({ userId: 'u1' }) } }));

const aMove = () => newIntent({ name: 'moveMoney', input: { amountIdr: 1000 } });
const move = (shouldRetry = () => false) => awaitReply(aMove(), shouldRetry);
const keysSent = () => api.moveMoney.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey);
const waiting = () => useIntents.getState().intents;

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreIntents('u1');
});

test('a key outlasts the app being killed, and an equal call has a key of its own', async () => {
  await new Promise((left) => {
    api.moveMoney.mockImplementationOnce(() => new Promise(() => left()));
    move();
  });
  await restoreIntents('u1');
  expect(useIntents.getState()).toMatchObject({ intents: [{ key: keysSent()[0] }], awaitedKeys: [] });

  await move();
  await sendIntent(waiting()[0]);
  expect(keysSent()[1]).not.toBe(keysSent()[0]);
  expect(keysSent()[2]).toBe(keysSent()[0]);
  expect(waiting()).toEqual([]);
});

test.each([
  [0, 1],
  [429, 1],
  [500, 1],
  [409, 0],
])('after status %d, %d intent is kept', async (status, kept) => {
  api.moveMoney.mockRejectedValueOnce(new ApiError({ code: 'any' }, status));
  await expect(move()).rejects.toMatchObject({ status });
  expect(waiting()).toHaveLength(kept);
});

test('a retry is the same call', async () => {
  api.moveMoney.mockRejectedValueOnce(new ApiError({ code: 'no_connection' }));
  await move(() => true);
  expect(keysSent()).toEqual([keysSent()[0], keysSent()[0]]);
});

test("one account's intent is never sent as another's", async () => {
  await expect(sendIntent({ ...aMove(), userId: 'u2' })).rejects.toThrow('another account');
  expect(api.moveMoney).not.toHaveBeenCalled();
});

test('a full disk stops a call that has not left, and does not hide an answer', async () => {
  const fillDisk = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  fillDisk();
  await expect(move()).rejects.toThrow('Disk full');
  expect(api.moveMoney).not.toHaveBeenCalled();

  api.moveMoney.mockImplementationOnce(async () => fillDisk() && 'moved');
  await expect(move()).resolves.toBe('moved');
});
