import { WITA } from '@bus-ticket-running/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimeInput from '../src/components/forms/DateTimeInput';
import DrawnMap from '../src/components/map/DrawnMap';
import RouteMap from '../src/components/map/RouteMap';
import { settings } from '../src/config/settings';
import '../src/services/wording/language';
import { queryClient } from '../src/services/server/queryCache';
import { readOptions } from '../src/services/server/reads';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  const named = (testID) =>
    function Named(props) {
      return <View testID={testID} {...props} />;
    };
  return { __esModule: true, default: named('map'), Marker: named('marker'), Polyline: named('line') };
});
jest.mock('react-native-modal-datetime-picker', () => {
  const { View } = require('react-native');
  return function Picker(props) {
    return props.isVisible && <View testID="picker" {...props} />;
  };
});

describe('the route map', () => {
  const STOPS = [
    { name: 'First', lat: -7.8, lng: 110.3, major: true },
    { name: 'Middle', lat: -7.79, lng: 110.35 },
    { name: 'Last', lat: -7.7, lng: 110.4, major: true },
  ];
  const draw = () => render(<RouteMap label="Route 1A" path={STOPS} pins={STOPS} />);

  test("is drawn by us on Android without a key, where Google's map would crash", () => {
    draw();
    expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  test("is the system's map with a key, framed around the route", () => {
    jest.replaceProperty(settings, 'hasGoogleMapsKey', true);
    draw();
    const { initialRegion } = screen.getByTestId('map').props;
    expect(initialRegion.latitude).toBeCloseTo(-7.75);
    expect(initialRegion.longitudeDelta).toBeGreaterThan(0.1);
    expect(screen.getByTestId('line').props.coordinates[1]).toEqual({ latitude: -7.79, longitude: 110.35 });
    expect(screen.getAllByTestId('marker').map(({ props }) => props.title)).toEqual(['First', 'Last']);
  });
});

test.each([
  ['km', 0.04, '1 km'],
  ['mi', 0.04, '0.5 mi'],
  ['mi', 0.006, '500 ft'],
])("the drawn map's scale bar is a round length in %s", (units, degrees, words) => {
  queryClient.setQueryData(readOptions('getMe').queryKey, { units });
  const leg = [0, degrees].map((step) => ({ lat: -7.8, lng: 110.3 + step }));
  render(<DrawnMap legs={[leg]} pins={[]} height={240} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getByText(words)).toBeTruthy();
});

test("the picker shows and returns the network's own clock, whatever zone the phone is in", () => {
  const onChange = jest.fn();
  const limits = { min: '2031-03-01T00:00', max: '2031-03-31T00:00' };
  render(
    <DateTimeInput label="Starts" zone={WITA} value="2031-03-02T06:00" onChange={onChange} {...limits} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Starts: 2 Mar 2031, 06:00 WITA' }));

  const picker = screen.getByTestId('picker').props;
  expect(picker.date).toEqual(new Date(2031, 2, 2, 6, 0));
  act(() => picker.onConfirm(new Date(2031, 2, 5, 23, 30)));
  expect(onChange).toHaveBeenCalledWith('2031-03-05T23:30');
  expect(screen.queryByTestId('picker')).toBeNull();
});
