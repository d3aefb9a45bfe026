import { indexGuide, tellApart } from '../src/utils/routeGuide';

const routeOf = (code, ...patterns) => ({
  code,
  directions: patterns.map((pattern) => ({ headsign: pattern.at(-1), stopIds: [...pattern] })),
});
const stops = [...'ABCDEF'].map((id) => ({ id, name: id }));

test('a stop knows every route that calls there, or at another stop of its place', () => {
  const [first] = indexGuide({
    stops: [...stops, { id: 'X', placeId: 'X' }, { id: 'Y', placeId: 'X' }],
    routes: [routeOf('1', 'ABX'), routeOf('2', 'AC'), routeOf('3', 'DY')],
  });
  expect(first.directions[0].stops.map((stop) => [...stop.routeCodes])).toEqual([
    ['1', '2'],
    ['1'],
    ['1', '3'],
  ]);
});

test.each([
  [
    ['ABCD', 'ABEF'],
    [{}, {}],
  ],
  [
    ['ABCD', 'BCD'],
    [{ from: 'A' }, { from: 'B' }],
  ],
  [
    ['ABD', 'ACD'],
    [{ via: 'B' }, { via: 'C' }],
  ],
  [
    ['ABCD', 'ACD'],
    [{ via: 'B' }, { without: 'B' }],
  ],
])('the patterns %j are told apart by %j', (patterns, marks) => {
  const [{ directions }] = indexGuide({ stops, routes: [routeOf('1', ...patterns)] });
  expect(directions.map((way) => tellApart(way, directions))).toEqual(marks);
});
