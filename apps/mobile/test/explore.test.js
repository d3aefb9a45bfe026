import { AttractionScene } from '@bus-ticket-running/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import DateTimeInput from '../src/components/forms/DateTimeInput';
import { settings } from '../src/config/settings';
import PinMap from '../src/screens/explore/map/PinMap';
import { SCENES } from '../src/screens/explore/scenes';
import { findAllowedPosition } from '../src/services/location/allowedPosition';
import '../src/services/wording/language';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  const named = (testID) =>
    function Named(props) {
      return <View testID={testID} {...props} />;
    };
  return { __esModule: true, default: named('map'), Marker: named('marker') };
});
jest.mock('react-native-modal-datetime-picker', () => {
  const { View } = require('react-native');
  return function Picker(props) {
    return props.isVisible && <View testID="picker" {...props} />;
  };
});

test('every scene that an admin can choose has art', () => {
  expect(Object.keys(SCENES)).toEqual(AttractionScene.options);
});

test('the position is read only if it is already allowed, and location being off is no error', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await findAllowedPosition()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are off'));
  expect(await findAllowedPosition()).toBeNull();
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: -8.5, longitude: 115.2 } });
  expect(await findAllowedPosition()).toEqual({ lat: -8.5, lng: 115.2 });
});

test("pins stand on the system's map where it can run, and a tap chooses one", () => {
  const places = [
    { id: 'a', name: 'Temple', category: 'cultural', lat: -8.6, lng: 115.1 },
    { id: 'b', name: 'Forest', category: 'activity', lat: -8.5, lng: 115.3 },
  ];
  const onChoose = jest.fn();
  render(<PinMap places={places} onChoose={onChoose} />);
  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);

  jest.replaceProperty(settings, 'hasGoogleMapsKey', true);
  render(<PinMap places={places} onChoose={onChoose} />);
  fireEvent.press(screen.getAllByTestId('marker')[1]);
  expect(onChoose).toHaveBeenCalledWith('b');
});

test('the picker shows and returns a calendar date, whatever zone the phone is in', () => {
  const onChange = jest.fn();
  render(
    <DateTimeInput
      dateOnly
      label="Visit date"
      value="2031-03-02"
      min="2031-03-01"
      max="2031-05-30"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Visit date: Sunday, 2 Mar 2031' }));

  const { mode, date, onConfirm } = screen.getByTestId('picker').props;
  expect([mode, date]).toEqual(['date', new Date(2031, 2, 2, 12)]);
  act(() => onConfirm(new Date(2031, 2, 5, 23, 30)));
  expect(onChange).toHaveBeenCalledWith('2031-03-05');
});
