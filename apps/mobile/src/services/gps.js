import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../styles/colors';
import { i18n } from './language';

export const GPS_TASK = 'record-run';
const BACKGROUND_BATCH_MS = 5000;

let startedAt = 0;

const isOn = () => Location.hasStartedLocationUpdatesAsync(GPS_TASK);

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
      // The first delivery may be the last known position, from another time and place.
      const positions = data.locations.filter(({ timestamp }) => timestamp >= startedAt);
      startedAt = 0;
      await listener(positions.map(withoutUnknownAltitude));
    });
  },
  async start() {
    if (!(await isOn())) startedAt = Date.now();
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
    });
  },
  async stop() {
    if (await isOn()) await Location.stopLocationUpdatesAsync(GPS_TASK);
  },
};
