import { ApiError } from '@bus-ticket-running/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { restoreIntents, sendIntent, useIntents } from '../src/context/intents';
import { api } from '../src/services/api';

jest.mock('../src/services/api', () => ({ api: { moveMoney: jest.fn() } }));
jest.mock('../src/services/session', () => ({ session: { read: () => ({ userId: 'u1' }) } }));

const move = (amountIdr) => sendIntent({ name: 'moveMoney', input: { amountIdr } });
const keysSent = () => api.moveMoney.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey);
const waiting = () => useIntents.getState().intents;

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreIntents('u1');
});

test('a key is stored before its call leaves, so it outlasts the app being killed', async () => {
  await new Promise((left) => {
    api.moveMoney.mockImplementationOnce(() => new Promise(() => left()));
    move(1000);
  });
  await restoreIntents('u1');
  expect(waiting()).toMatchObject([{ key: keysSent()[0], sending: false }]);

  await move(2000);
  await move(1000);
  expect(keysSent()[1]).not.toBe(keysSent()[0]);
  expect(keysSent()[2]).toBe(keysSent()[0]);
  expect(waiting()).toEqual([]);
});

test.each([
  [0, true],
  [429, true],
  [500, true],
  [409, false],
])('after status %d, keeping the key is %s', async (status, kept) => {
  api.moveMoney.mockRejectedValueOnce(new ApiError({ code: 'any' }, status));
  await expect(move(1000)).rejects.toMatchObject({ status });
  await move(1000);
  expect(keysSent()[0] === keysSent()[1]).toBe(kept);
});

test('a full disk stops a call that has not left, and does not hide an answer', async () => {
  const fillDisk = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  fillDisk();
  await expect(move(1000)).rejects.toThrow('Disk full');
  expect(api.moveMoney).not.toHaveBeenCalled();

  api.moveMoney.mockImplementationOnce(async () => fillDisk() && 'moved');
  await expect(move(1000)).resolves.toBe('moved');
});
