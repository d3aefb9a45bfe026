import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_SERVER = 'http://localhost:3000';

// The server serves the web build itself, so there the API is at the page's own origin.
const defaultApiUrl = Platform.OS === 'web' ? globalThis.location.origin : DEVELOPMENT_SERVER;

/** Set when the app is built: see docs/phone-app.md. */
export const settings = {
  apiUrl: (process.env.EXPO_PUBLIC_API_URL || defaultApiUrl).replace(/\/$/, ''),
  bugsnagKey: process.env.EXPO_PUBLIC_BUGSNAG_KEY,
  usesLocalRealtime: process.env.EXPO_PUBLIC_REALTIME === 'local',
  hasGoogleMapsKey: Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey),
};
