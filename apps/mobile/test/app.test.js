import { HOUR_MS } from '@bus-ticket-running/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
// Compiling screens is slow, so it happens here and not inside the test's time limit.
import '../src/navigation/Root';
import '../src/screens/home/HomeScreen';
import '../src/screens/pass/tickets/BuyTicketScreen';
import '../src/screens/pass/overview/PassScreen';
import { accountKey } from '../src/services/storage/storage';
import { vault } from '../src/services/storage/vault';

jest.mock('@bugsnag/expo', () => ({ isStarted: () => false }));
jest.mock('react-native-modal-datetime-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: require('../app.config') }));
jest.mock('../src/services/server/api', () => {
  const { ApiError } = require('@bus-ticket-running/contract');
  const noSignal = async () => Promise.reject(new ApiError({ code: 'no_connection' }));
  return { isExpired: () => true, api: new Proxy({}, { get: () => noSignal }) };
});

const READS = [
  [
    ['me', 'getMe', {}],
    {
      id: 'u1',
      displayName: 'Sample Rider',
      city: 'jogja',
      points: 10,
      xp: 10,
      level: 1,
      levelStartXp: 0,
      nextLevelXp: 1500,
    },
  ],
  [
    ['pass', 'getPass', {}],
    {
      totalIdr: 46_500,
      accounts: [
        { networkCode: 'bali_bus', balanceIdr: 0 },
        { networkCode: 'jogja_bus', balanceIdr: 46_500 },
      ],
      concession: null,
      tickets: [],
      pendingPayments: [],
      recentEntries: [],
    },
  ],
  [
    ['networks', 'listFareProducts', { limit: 100, networkCode: 'jogja_bus' }],
    {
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
    },
  ],
];

function cacheFrom(updatedAt) {
  const earlierRun = new QueryClient();
  for (const [key, data] of READS) earlierRun.setQueryData(key, data, { updatedAt });
  return JSON.stringify({ timestamp: updatedAt, buster: '0.0.1', clientState: dehydrate(earlierRun) });
}

test("the whole app starts on a phone with no signal, from the keychain and an earlier version's stored reads", async () => {
  jest.useFakeTimers();
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  await vault.write('session', {
    userId: 'u1',
    deviceId: 'd1',
    scanKey: 'k',
    accessToken: 'a',
    refreshToken: 'r',
  });
  await AsyncStorage.setItem(accountKey('u1', 'reads'), cacheFrom(Date.now() - 2 * HOUR_MS));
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
