import { serializeCache } from '../src/services/server/queryCache';

const read = (name, dataUpdatedAt, data, state) => ({
  queryKey: [name],
  state: { data, dataUpdatedAt, ...state },
});
const stored = (...queries) => JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

test('keeps the newest reads within what Android can read back', () => {
  const big = 'x'.repeat(600_000);
  const kept = stored(read('old', 1, big), read('new', 3, big), read('small', 0, 'pass'));
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'small']);
});

test("keeps a list's first page only", () => {
  const [list] = stored(read('list', 1, { pages: ['one', 'two'], pageParams: [null, 'next'] }));
  expect(list.state.data).toEqual({ pages: ['one'], pageParams: [null] });
});

test('keeps a read whose last refetch failed, to be shown and fetched again', () => {
  const [pass] = stored(read('pass', 1, { totalIdr: 5 }, { status: 'error', error: new Error('offline') }));
  expect(pass.state).toMatchObject({
    data: { totalIdr: 5 },
    status: 'success',
    error: null,
    isInvalidated: true,
  });
});
