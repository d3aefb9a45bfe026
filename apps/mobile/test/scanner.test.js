import { ApiError } from '@bus-ticket-running/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { restoreAccount } from '../src/context/account';
import { remember } from '../src/context/rides';
import boarding from '../src/navigation/areas/boarding';
import Frame from '../src/navigation/Frame';
// Compiling the scanner is slow, so it happens here and not inside a test's wait.
import '../src/screens/boarding/scanner/ScanScreen';
import { api } from '../src/services/server/api';
import { queryClient } from '../src/services/server/queryCache';
import { readOptions } from '../src/services/server/reads';
import { session } from '../src/services/server/session';
import { busQr, signInOf, snapshotOf } from './support/boarding';

jest.mock('expo-constants', () => ({ expoConfig: require('../app.config') }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});
jest.mock('../src/services/server/api', () => {
  const { ApiError } = require('@bus-ticket-running/contract');
  const noSignal = async () => Promise.reject(new ApiError({ code: 'no_connection' }));
  return { api: new Proxy({ scan: jest.fn(noSignal) }, { get: (calls, name) => calls[name] ?? noSignal }) };
});

const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
const UNASKED = { granted: false, status: 'undetermined', canAskAgain: true };
const DENIED = { granted: false, status: 'denied', canAskAgain: false };
const ME = { points: 0, xp: 0, level: 1, levelStartXp: 0, nextLevelXp: 1500 };

function openScanner(access) {
  Camera.getCameraPermissionsAsync.mockResolvedValue(access);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(access);
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Frame screens={boarding.screens} />
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}

const report = (data) => act(async () => screen.getByTestId('camera').props.onBarcodeScanned({ data }));

beforeAll(async () => {
  jest.useFakeTimers();
  await restoreAccount();
  await session.write(signInOf('ayu'));
  await remember({ snapshot: snapshotOf('ayu') });
  queryClient.setQueryData(readOptions('getMe').queryKey, ME);
});

test('the first scan asks for the camera, and Android can be asked a second time', async () => {
  Camera.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ ...DENIED, canAskAgain: true })
    .mockResolvedValueOnce(GRANTED);
  openScanner(UNASKED);
  fireEvent.press(await screen.findByText('Allow camera'));
  expect(await screen.findByTestId('camera')).toBeTruthy();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(2);
});

test('a denied camera links to Settings, and films on coming back from there', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openScanner(DENIED);
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);

  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByTestId('camera')).toBeTruthy();
});

test('the torch lights, and a camera that fails can be started again', async () => {
  openScanner(GRANTED);
  fireEvent.press(await screen.findByLabelText('Torch'));
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);

  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('The camera did not start')).toBeTruthy();
  fireEvent.press(screen.getByText('Retry'));
  expect(screen.getByTestId('camera')).toBeTruthy();
});

test('a foreign code buzzes once while it stays in view, and again after it has left', async () => {
  openScanner(GRANTED);
  await screen.findByTestId('camera');
  for (const gapMs of [0, 1500, 1500, 1500, 2500]) {
    await act(() => jest.advanceTimersByTimeAsync(gapMs));
    await report('https://example.test');
  }
  expect(Haptics.notificationAsync.mock.calls).toEqual([['error'], ['error']]);
});

test('a refused code that stays in view is scanned again only for another number of riders', async () => {
  api.scan.mockResolvedValueOnce({
    status: 'top_up_needed',
    shortfall: { networkCode: 'jogja_bus', fareIdr: 14_000, amountIdr: 4000 },
    balanceIdr: 10_000,
  });
  openScanner(GRANTED);
  fireEvent.press(await screen.findByLabelText('4 riders'));
  await report(busQr('a'));
  await screen.findByText('Top up needed');
  fireEvent.press(screen.getByLabelText('Close'));
  await report(busQr('a'));
  expect(api.scan).toHaveBeenCalledTimes(1);

  api.scan.mockRejectedValueOnce(new ApiError({ code: 'validator_revoked' }, 410));
  fireEvent.press(screen.getByLabelText('1 rider'));
  await report(busQr('a'));
  expect(api.scan.mock.calls.map(([{ companions }]) => companions)).toEqual([3, 0]);
});

test('twenty reports of a bus code make one scan, one buzz and a proof', async () => {
  openScanner(GRANTED);
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  await act(async () => Array.from({ length: 20 }, () => onBarcodeScanned({ raw: busQr('a'), data: 'BTR' })));

  expect(await screen.findByTestId('proof')).toHaveTextContent(/Naik offline.*1A.*Jogja · Bus 7/);
  expect(screen.getByLabelText('Proof of boarding for staff to scan')).toBeTruthy();
  expect(api.scan).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});
