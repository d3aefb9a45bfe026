import Ionicons from '@expo/vector-icons/Ionicons';
import * as SplashScreen from 'expo-splash-screen';
import { create } from 'zustand';
import { watchConnectivity } from '../services/server/connectivity';
import { startCrashReports } from '../services/device/crashReports';
import { restoreServerClock } from '../services/server/serverClock';
import { restoreAccount } from './account';
import { restoreClaims } from './deletion';
import { restorePreferences } from './preferences';
import { watchPositions } from './recorder';

export const useStarted = create(() => false);

/** Reads what the phone has stored, behind the splash. Nothing here waits for the network. */
export async function startApp() {
  SplashScreen.preventAutoHideAsync();
  // Before the crash reporter, which would start NetInfo with its default address.
  watchConnectivity();
  startCrashReports();
  // Before anything is awaited: a background task that is not defined as the app loads is cancelled.
  watchPositions();
  Ionicons.loadFont();
  try {
    await Promise.all([restorePreferences(), restoreClaims(), restoreServerClock()]);
    await restoreAccount();
  } finally {
    useStarted.setState(true, true);
    SplashScreen.hide();
  }
}
