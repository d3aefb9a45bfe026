import * as Calendar from 'expo-calendar/legacy';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { addToCalendar } from '../src/services/device/calendar';
import { sharePdf } from '../src/services/files/documents';
import { sharePicture } from '../src/services/files/pictures';

const mockMoves = [];

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async move(target) {
      mockMoves.push([this.uri, target.uri]);
    }
  },
}));

const RACE = {
  title: 'Sample Run',
  startsAt: '2059-03-09T22:30:00.000Z',
  endsAt: '2059-03-10T03:00:00.000Z',
  location: 'Sample Field, Jogja',
  notes: 'BIB 10K-0001',
};

test.each([
  ['16.4', Platform.OS === 'ios' ? 1 : 0],
  ['17.0', 0],
])(
  "on version %s the calendar's own form opens, and only an older iPhone is asked first",
  async (version, asks) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await addToCalendar(RACE);
    expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(asks);
    expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
      title: RACE.title,
      startDate: new Date(RACE.startsAt),
      endDate: new Date(RACE.endsAt),
      location: RACE.location,
      notes: RACE.notes,
    });
  },
);

test('a view is shared as a picture under its own name', async () => {
  captureRef.mockResolvedValue(Platform.OS === 'ios' ? '/tmp/1.png' : 'file:///tmp/1.png');
  await sharePicture({ view: 'the poster', name: 'BIB-10K-0001' });
  expect(captureRef).toHaveBeenCalledWith('the poster', { format: 'png' });
  expect(mockMoves.at(-1)).toEqual(['file:///tmp/1.png', 'file:///cache/BIB-10K-0001.png']);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    'file:///cache/BIB-10K-0001.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('a certificate is printed on A4 on its side', async () => {
  await sharePdf({ html: '<main></main>', name: 'certificate', orientation: 'landscape' });
  expect(Print.printToFileAsync).toHaveBeenCalledWith({ html: '<main></main>', width: 842, height: 595 });
});
