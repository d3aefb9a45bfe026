import * as Location from 'expo-location';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

const FIRST_ANDROID_ASKING_TO_NOTIFY = 33;

async function findObstacle({ granted, canAskAgain, ios, android }) {
  // First, because iOS reports the permission as denied while location is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  // An approximate position is kilometres wide, so the accuracy rule would drop every fix.
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
}

async function read() {
  const obstacle = await findObstacle(await Location.getForegroundPermissionsAsync());
  const { granted } = await Location.getBackgroundPermissionsAsync();
  return { obstacle, isWhileUsingOnly: !granted };
}

async function ask() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  // Without this, a run is recorded with no notification to say so or to lead back to it.
  if (granted && Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_ASKING_TO_NOTIFY) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return read();
}

/** The location permission. `read` gives what stands in the way of recording, if anything does. */
export const locationAccess = {
  read,
  ask,
  /** The app's own page lacks the phone's location switch, and only Android lets an app open the one that has it. */
  openSettings: (obstacle) =>
    obstacle === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  /** The system asks only once. After that the choice is made in Settings. */
  async askForAlways() {
    const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
    await (canAskAgain ? Location.requestBackgroundPermissionsAsync() : Linking.openSettings());
    return read();
  },
  /** Calls `listener` when it may have changed: on coming back from Settings or Android's shade. */
  watch(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
      Platform.OS === 'android' && AppState.addEventListener('focus', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription && subscription.remove());
  },
};
