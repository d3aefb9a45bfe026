import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { settings } from '../../config/settings';

/** Feeds react-query's `onlineManager` and `focusManager`, which the rest of the app listens to. */
export function watchConnectivity() {
  // Left alone, NetInfo would probe Google. What matters here is whether our server answers.
  NetInfo.configure({
    reachabilityUrl: `${settings.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener?.remove();
  });
}
