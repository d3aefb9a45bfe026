import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'record-run';

let listener;
let watchId = null;

// A browser gives no positions once the screen locks. One that cannot keep it on still records until then.
const keepAwake = () => activateKeepAwakeAsync(TAG).catch(() => {});

export const gps = {
  onPositions(next) {
    listener = next;
  },
  async start() {
    watchId ??= navigator.geolocation.watchPosition((position) => listener([position]), null, {
      enableHighAccuracy: true,
    });
    keepAwake();
    document.addEventListener('visibilitychange', keepAwake);
  },
  async stop() {
    if (watchId === null) return;
    navigator.geolocation.clearWatch(watchId);
    watchId = null;
    document.removeEventListener('visibilitychange', keepAwake);
    deactivateKeepAwake(TAG).catch(() => {});
  },
};
