import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import RecorderScreen from '../src/screens/runs/recorder/RecorderScreen';
import '../src/services/wording/language';
import { locationAccess } from '../src/services/location/locationAccess';
import { queryClient } from '../src/services/server/queryCache';

jest.mock('react-native-maps', () => ({}));
jest.mock('../src/hooks/useRead', () => ({ useRead: () => ({}) }));
jest.mock('../src/hooks/useMe', () => ({ useMe: () => ({ city: 'jogja' }) }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const UNASKED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const WARNING = /tracking may stop when the screen locks/;
const Stack = createStackNavigator();

function setPhone({ foreground = GRANTED, background = GRANTED, isOn = true }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
}

async function openRecorder(phone) {
  setPhone(phone);
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Recorder" component={RecorderScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await act(async () => {});
}

jest.useFakeTimers();
const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
const appStateListeners = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });

test.each([
  ['Allow location to record a run', { foreground: UNASKED }],
  ['Location is not allowed', { foreground: DENIED }],
  ['Precise location is needed', { foreground: { ...GRANTED, android: { accuracy: 'coarse' } } }],
  ['Precise location is needed', { foreground: { ...GRANTED, ios: { accuracy: 'reduced' } } }],
  ['Location is turned off', { isOn: false }],
  // As iOS reports it.
  ['Location is turned off', { isOn: false, foreground: { ...DENIED } }],
])('"%s" links to Settings, and offers no start until it is put right there', async (title, phone) => {
  await openRecorder(phone);
  expect(screen.getByText(title)).toBeTruthy();
  expect(screen.queryByText('Start')).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(
    [UNASKED, DENIED].includes(phone.foreground) ? 1 : 0,
  );
  fireEvent.press(screen.getByText('Open Settings'));
  const needsTheSwitch = phone.isOn === false && Platform.OS === 'android';
  expect(sendIntent.mock.calls).toEqual(
    needsTheSwitch ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
  expect(openSettings).toHaveBeenCalledTimes(needsTheSwitch ? 0 : 1);

  setPhone({});
  await act(async () => appStateListeners.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByText('Start')).toBeTruthy();
  expect(screen.queryByText(WARNING)).toBeNull();
});

test('"while using" only warns, and offers to ask for more', async () => {
  await openRecorder({ background: UNASKED });
  expect(screen.getByText(WARNING)).toBeTruthy();
  expect(screen.getByText('Start')).toBeTruthy();

  Location.requestBackgroundPermissionsAsync.mockImplementation(async () => setPhone({}));
  await act(async () => fireEvent.press(screen.getByText('Allow all the time')));
  expect(screen.queryByText(WARNING)).toBeNull();
});

test("Android 13 is asked for the run's notification, once location is allowed", async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  setPhone({ foreground: DENIED });
  await locationAccess.ask();
  expect(request).not.toHaveBeenCalled();

  setPhone({});
  expect((await locationAccess.ask()).obstacle).toBeNull();
  expect(request.mock.calls).toEqual(
    Platform.OS === 'android' ? [['android.permission.POST_NOTIFICATIONS']] : [],
  );
});
