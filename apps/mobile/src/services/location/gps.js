import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../../styles/colors';
import { i18n } from '../wording/language';

const GPS_TASK = 'record-run';
const BACKGROUND_BATCH_MS = 5000;
const NOT_IN_FRONT = 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED';

const isOn = () => Location.hasStartedLocationUpdatesAsync(GPS_TASK);

let freshFrom = 0;

/**
 * Updates begin with the last known position, from another time and place, which iOS may send twice.
 * Only the first delivery is judged by the phone's clock, since that may be minutes from the satellites'.
 */
function withoutLastKnown(positions) {
  const fresh = positions.filter(({ timestamp }) => timestamp >= freshFrom);
  freshFrom = fresh.length > 0 ? 0 : Math.max(...positions.map(({ timestamp }) => timestamp)) + 1;
  return fresh;
}

/** Android gives an altitude that it does not know as 0, and iOS marks one with a negative accuracy. */
function withoutUnknownAltitude({ coords, timestamp }) {
  const isUnknown = coords.altitudeAccuracy < 0 || (coords.altitude === 0 && !coords.altitudeAccuracy);
  return { timestamp, coords: isUnknown ? { ...coords, altitude: null } : coords };
}

/** Positions, `{ timestamp, coords }`, that keep coming while the screen is locked. */
export const gps = {
  /** Call this as the app loads: the system may start the app with no screen, only to hand over positions. */
  onPositions(listener) {
    TaskManager.defineTask(GPS_TASK, async ({ data, error }) => {
      // An error means no position for now. The recorder shows the silence.
      if (error) return;
      await listener(withoutLastKnown(data.locations).map(withoutUnknownAltitude));
    });
  },
  async start() {
    // iOS refuses too. Android would agree, and then send nothing even once location is turned on.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is turned off');
    const wasOn = await isOn();
    if (!wasOn) freshFrom = Date.now();
    await Location.startLocationUpdatesAsync(GPS_TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      // Auto-pause needs fixes from a runner who stands still.
      distanceInterval: 0,
      deferredUpdatesInterval: BACKGROUND_BATCH_MS,
      activityType: Location.ActivityType.Fitness,
      // Once iOS has paused updates, it does not resume them in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('runs.recorder.notificationTitle'),
        notificationBody: i18n.t('runs.recorder.notificationBody'),
        notificationColor: colors.accent,
      },
    }).catch((error) => {
      // The screen locked again after a glance. Android refuses the restart, and its updates go on.
      if (!wasOn || error.code !== NOT_IN_FRONT) throw error;
    });
  },
  async stop() {
    if (await isOn()) await Location.stopLocationUpdatesAsync(GPS_TASK);
  },
};
