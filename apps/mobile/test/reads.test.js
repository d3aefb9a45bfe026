import { queryClient } from '../src/services/server/queryCache';
import { markStale, readOptions } from '../src/services/server/reads';

jest.mock('../src/services/server/api', () => ({ api: {} }));

const READS = [['getEvent', { id: 'e1' }], ['getEvent', { id: 'e2' }], ['listEvents'], ['getPass']];
const keys = READS.map((read) => readOptions(...read).queryKey);

test.each([
  [
    ['events', 'e1'],
    [true, false, false, false],
  ],
  [['events'], [true, true, true, false]],
  [[], [true, true, true, true]],
])('marking %j stale reaches only its reads', async (topic, expected) => {
  for (const key of keys) queryClient.setQueryData(key, {});
  await markStale(...topic);
  expect(keys.map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual(expected);
});
