import * as Location from 'expo-location';

/**
 * Roughly where the phone is, `{lat, lng}`, or null. It never asks: neither for permission nor, on
 * Android, to turn location on.
 */
export async function findAllowedPosition() {
  try {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    // Location is switched off, or there is no fix.
    return null;
  }
}
