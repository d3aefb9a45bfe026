import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from '../src/services/server/queryCache';
import { readOptions } from '../src/services/server/reads';
import { showPlaces } from '../src/services/realtime/places';

jest.mock('../src/services/server/api', () => ({ api: {} }));

const FAR_OFF = '2100-01-01T00:00:00.000Z';
const OPEN = {
  status: 'upcoming',
  published: true,
  registrationOpensAt: null,
  registrationClosesAt: FAR_OFF,
  whyNotOpen: null,
  categories: [{ code: '10K', placesLeft: 5, canRegister: true, canJoinWaitingList: false }],
  myRegistration: null,
  myWaiting: null,
};

function shownAfter(left, fields) {
  const options = { ...readOptions('getEvent', { id: 'e1' }), staleTime: Infinity };
  queryClient.setQueryData(options.queryKey, { ...OPEN, ...fields });
  const leaveScreen = new QueryObserver(queryClient, options).subscribe(() => {});
  showPlaces({ id: 'e1', placesLeft: { '10K': left } });
  const { whyNotOpen, categories } = queryClient.getQueryData(options.queryKey);
  leaveScreen();
  queryClient.clear();
  const [{ placesLeft, canRegister, canJoinWaitingList }] = categories;
  return [placesLeft, canRegister, canJoinWaitingList, whyNotOpen];
}

test("a crowd's news shows the places left, and what the rider can then do", () => {
  expect(shownAfter(2)).toEqual([2, true, false, null]);
  expect(shownAfter(0)).toEqual([0, false, true, 'full']);
  const myWaiting = { categoryCode: '10K', status: 'offered', offerUntil: FAR_OFF };
  expect(shownAfter(0, { myWaiting })).toEqual([0, true, false, 'full']);
  expect(shownAfter(9, { status: 'cancelled', whyNotOpen: 'event_cancelled' }).at(-1)).toBe(
    'event_cancelled',
  );
});

test('news of places does not invite in a rider whose alias has entered', () => {
  const categories = [{ code: '10K', placesLeft: 5, whyNotRegister: 'mailbox_in_event' }];
  expect(shownAfter(2, { categories })).toEqual([2, false, false, null]);
});
