import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { useOverlays } from '../src/context/overlays';
import BibCard from '../src/screens/events/entry/BibCard';
import { sharePdf } from '../src/services/files/documents';
import '../src/services/wording/language';
import { sharePicture } from '../src/services/files/pictures';
import { queryClient } from '../src/services/server/queryCache';
import { readOptions } from '../src/services/server/reads';

jest.mock('../src/services/device/brightness', () => ({ holdScreenBright: () => () => {} }));
jest.mock('../src/services/files/documents', () => ({ sharePdf: jest.fn() }));
jest.mock('../src/services/files/pictures', () => ({ sharePicture: jest.fn() }));

const ENTRY = {
  status: 'confirmed',
  bib: '10K-0001',
  qrToken: 'a-sample-token',
  runnerName: 'Sample Entrant',
  shirtSize: 'M',
  category: { distanceM: 10_000 },
  event: {
    name: 'Sample Run',
    kind: 'race',
    city: 'bali',
    status: 'upcoming',
    startsAt: '2059-03-09T21:30:00Z',
  },
};

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.setQueryData(readOptions('getMe').queryKey, { displayName: 'Sample Rider' });
  queryClient.setQueryData(readOptions('getHealth').queryKey, { mode: 'demo' });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <PaperProvider>
          <BibCard entry={ENTRY} />
        </PaperProvider>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}, 60_000);

test('the picture to share shows the BIB again, without its QR', async () => {
  fireEvent.press(screen.getByText('Share'));
  fireEvent.press(await screen.findByText('Share image'));
  await waitFor(() =>
    expect(sharePicture).toHaveBeenCalledWith(expect.objectContaining({ name: 'BIB-10K-0001' })),
  );
  expect(screen.getAllByText('10K-0001', { includeHiddenElements: true })).toHaveLength(2);
  expect(screen.getAllByLabelText('QR code of your BIB', { includeHiddenElements: true })).toHaveLength(1);
}, 60_000);

test("the printed BIB has the venue's time, and a printer that fails is reported", async () => {
  sharePdf.mockRejectedValue(new Error('No space left'));
  fireEvent.press(screen.getByText('Print'));
  await waitFor(() => expect(useOverlays.getState().toast).toBe('The PDF could not be made. Try again.'));
  expect(sharePdf.mock.lastCall[0].html).toContain('10 Mar 2059, 05:30 WITA');
  expect(sharePdf.mock.lastCall[0].html).toContain('Sample Entrant');
}, 60_000);
