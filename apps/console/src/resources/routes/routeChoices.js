import { useWholeList } from '../../api/reads.js';

/** A network's routes for a select. */
export function useRouteChoices(networkCode) {
  const { data: routes = [] } = useWholeList('listRoutes', { networkCode });
  return routes.map(({ code, name }) => ({ id: code, name: `${code} · ${name}` }));
}
