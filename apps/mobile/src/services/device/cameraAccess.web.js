import { Camera } from 'expo-camera';

// A browser that was told no does not ask again, whatever Expo says.
const truthful = (access) => ({ ...access, canAskAgain: access.status !== 'denied' });

export const cameraAccess = {
  read: () => Camera.getCameraPermissionsAsync().then(truthful),
  ask: () => Camera.requestCameraPermissionsAsync().then(truthful),
  /** A page cannot open its browser's settings. */
  openSettings: null,
  watch(listener) {
    const watching = new AbortController();
    navigator.permissions?.query({ name: 'camera' }).then(
      (permission) => permission.addEventListener('change', listener, { signal: watching.signal }),
      () => {},
    );
    return () => watching.abort();
  },
};
