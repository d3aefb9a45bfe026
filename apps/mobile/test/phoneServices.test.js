import Bugsnag from '@bugsnag/expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { settings } from '../src/config/settings';
import { holdScreenBright } from '../src/services/device/brightness';
import { watchConnectivity } from '../src/services/server/connectivity';
import { startCrashReports } from '../src/services/device/crashReports';
import { sharePdf } from '../src/services/files/documents';
import { readInstallId, restoreSession, session } from '../src/services/server/session';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async move() {}
  },
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));

describe('the sign-in', () => {
  const SESSION = {
    userId: 'u1',
    deviceId: 'd1',
    scanKey: 'the-scan-key',
    accessToken: 'a',
    refreshToken: 'r',
  };

  test('is kept in the keychain of this phone only, and nowhere in plain storage', async () => {
    await session.write(SESSION);
    expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      JSON.stringify(SESSION),
      expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
    );
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('ends with signing out, while the install keeps its id', async () => {
    const installId = await readInstallId();
    await session.write(SESSION);
    await session.clear();
    await restoreSession(() => {});
    expect(session.read()).toBeNull();
    expect(installId).toMatch(/^[0-9a-f]{32}$/);
    expect(await readInstallId()).toBe(installId);
  });

  test('that the keychain cannot read means signing in again, not a crash', async () => {
    await session.write(SESSION);
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Key permanently invalidated'));
    await restoreSession(() => {});
    expect(session.read()).toBeNull();
  });
});

test('connectivity is judged by our own server', () => {
  watchConnectivity();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${settings.apiUrl}/health`, useNativeReachability: false }),
  );
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: true, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(false);
  report({ isConnected: true, isInternetReachable: null });
  expect(onlineManager.isOnline()).toBe(true);
});

test('crashes are reported only with a key, and then without the person', () => {
  startCrashReports();
  expect(Bugsnag.start).not.toHaveBeenCalled();

  jest.replaceProperty(settings, 'bugsnagKey', 'a-sample-key');
  startCrashReports();
  const [options] = Bugsnag.start.mock.lastCall;
  expect(options).toMatchObject({ apiKey: 'a-sample-key', enabledBreadcrumbTypes: [], collectUserIp: false });
  const event = { device: { id: 'this-phone', model: 'Sample' }, setUser: jest.fn() };
  options.onError(event);
  expect(event.device).toEqual({ model: 'Sample' });
  expect(event.setUser).toHaveBeenCalledWith(undefined, undefined, undefined);
});

test("the screen is bright while any code shows, and then returns to the user's level", async () => {
  const [releaseFirst, releaseSecond] = [holdScreenBright(), holdScreenBright()];
  releaseFirst();
  await settle();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1]]);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  await settle();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test("leaving the app gives the user's level back, and returning to the code brightens it again", async () => {
  const release = holdScreenBright();
  const [, tell] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background'].forEach(tell);
  await settle();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1], [0.3]]);

  tell('active');
  await settle();
  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  release();
  await settle();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(2);
});

test('a page is shared as a PDF under its own name', async () => {
  await sharePdf({ html: '<h1>Rp50,000</h1>', name: 'receipt-1' });
  expect(Print.printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<h1>Rp50,000</h1>' }));
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    'file:///cache/receipt-1.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
