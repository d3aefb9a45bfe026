import { useWholeList } from '../../api/reads.js';

/** As a timetable lists them: 1A, 2A, 10. */
export const inRouteOrder = (routes) =>
  routes.toSorted((one, other) => one.code.localeCompare(other.code, 'en', { numeric: true }));

/** A network's routes for a select. */
export function useRouteChoices(networkCode) {
  const { data: routes = [] } = useWholeList('listRoutes', { networkCode });
  return inRouteOrder(routes).map(({ code, name }) => ({ id: code, name: `${code} · ${name}` }));
}
