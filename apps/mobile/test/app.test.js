import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { accountKey } from '../src/services/storage';
import { vault } from '../src/services/vault';

jest.mock('@bugsnag/expo', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: require('../app.config') }));
jest.mock('../src/services/api', () => {
  const { ApiError } = require('@bus-ticket-running/contract');
  const noSignal = async () => Promise.reject(new ApiError({ code: 'no_connection' }));
  return { isExpired: () => true, api: new Proxy({}, { get: () => noSignal }) };
});

const stored = (queryKey, data) => ({
  queryKey,
  queryHash: JSON.stringify(queryKey),
  state: { data, dataUpdatedAt: Date.now() - 2 * 3_600_000, status: 'success' },
});

const READS = [
  stored(['me', 'getMe', {}], {
    id: 'u1',
    displayName: 'Sample Rider',
    city: 'jogja',
    points: 10,
    xp: 10,
    level: 1,
    levelStartXp: 0,
    nextLevelXp: 1500,
  }),
  stored(['pass', 'getPass', {}], {
    totalIdr: 46_500,
    accounts: [
      { networkCode: 'bali_bus', balanceIdr: 0 },
      { networkCode: 'jogja_bus', balanceIdr: 46_500 },
    ],
    concession: null,
    tickets: [],
    pendingPayments: [],
    recentEntries: [],
  }),
  stored(['networks', 'listFareProducts', { limit: 100, networkCode: 'jogja_bus' }], {
    items: [
      {
        id: 'p1',
        networkCode: 'jogja_bus',
        name: 'Sample Day',
        type: 'day',
        priceIdr: 12_000,
        rides: null,
        validHours: 24,
      },
    ],
  }),
];

test('the whole app starts on a phone with no signal, from the keychain and its stored reads', async () => {
  jest.useFakeTimers();
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  await vault.write('session', {
    userId: 'u1',
    deviceId: 'd1',
    scanKey: 'k',
    accessToken: 'a',
    refreshToken: 'r',
  });
  const cache = {
    timestamp: Date.now(),
    buster: require('../package.json').version,
    clientState: { queries: READS },
  };
  await AsyncStorage.setItem(accountKey('u1', 'reads'), JSON.stringify(cache));
  const App = require('../App').default;
  render(<App />);

  expect(await screen.findByTestId('total-balance')).toHaveTextContent('Rp46,500');
  expect(await screen.findByText('Offline. Updated 2 hours ago.')).toBeTruthy();

  fireEvent.press(screen.getByText('Pass'));
  fireEvent.press(await screen.findByText('Buy Ticket'));
  fireEvent.press(await screen.findByText('Sample Day'));
  expect(await screen.findByText('Pay Rp12,000 from balance')).toBeTruthy();

  if (Platform.OS === 'android') await act(async () => backListeners.mock.lastCall[1]());
  else fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.queryByText('Pay Rp12,000 from balance')).toBeNull();
  expect(screen.getByText('Sample Day')).toBeTruthy();
}, 120_000);
