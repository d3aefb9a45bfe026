import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

async function findObstacle({ granted, canAskAgain, ios, android }) {
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  // An approximate position is kilometres wide, so the accuracy rule would drop every fix.
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.hasServicesEnabledAsync()) ? null : 'off';
}

async function read() {
  const obstacle = await findObstacle(await Location.getForegroundPermissionsAsync());
  const { granted } = await Location.getBackgroundPermissionsAsync();
  return { obstacle, isWhileUsingOnly: !granted };
}

/** The location permission. `read` gives what stands in the way of recording, if anything does. */
export const locationAccess = {
  read,
  ask: () => Location.requestForegroundPermissionsAsync().then(read),
  openSettings: () => Linking.openSettings(),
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
