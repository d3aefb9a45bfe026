import { indexGuide } from '../src/utils/routeGuide';
import { searchRoutes } from '../src/utils/routeSearch';

const route = (code, name, stopIds) => ({ code, name, directions: [{ stopIds }] });
const ROUTES = indexGuide({
  stops: [
    { id: 1, name: 'Malioboro 1' },
    { id: 2, name: 'Jl. Solo (Café)' },
    { id: 3, name: 'Terminal Condongcatur' },
  ],
  routes: [
    route('1A', 'Bandara – Kota', [1, 2]),
    route('L-1', 'Jombor – Malioboro', [3, 1]),
    route('1', 'Kota', [3]),
  ],
});

test.each([
  ['', ['1A', 'L-1', '1']],
  ['1', ['1', '1A', 'L-1']],
  ['l1', ['L-1']],
  ['MALIOBORO', ['L-1', '1A']],
  ['solo jl', ['1A']],
  ['cafe', ['1A']],
  ['condong catur', ['L-1', '1']],
  ['[*', []],
])('%j finds %j', (typed, codes) => {
  expect(searchRoutes(ROUTES, typed).map((found) => found.route.code)).toEqual(codes);
});
