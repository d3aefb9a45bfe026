import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';

/** The camera permission, as Expo's `{ granted, status, canAskAgain }`. */
export const cameraAccess = {
  read: Camera.getCameraPermissionsAsync,
  ask: Camera.requestCameraPermissionsAsync,
  openSettings: () => Linking.openSettings(),
  /** Calls `listener` when it may have changed, which is on coming back from Settings. */
  watch(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
