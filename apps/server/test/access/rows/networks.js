import { feedFile } from '../../support/gtfs.js';
import { byId, nextMonth } from '../inputs.js';
import { ADMIN, SIGNED_IN } from '../outcomes.js';

const networkCode = 'jogja_bus';
const FEED = {
  'routes.txt': 'route_id,route_short_name\nr,S1\n',
  'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\na,Market,-7.7,110.3\nb,Beach,-7.8,110.4\n',
  'trips.txt': 'route_id,trip_id\nr,t\n',
  'stop_times.txt': 'trip_id,stop_id,stop_sequence\nt,a,1\nt,b,2\n',
};
const file = feedFile(FEED);

async function anImport({ admin, unique }) {
  const stops = FEED['stops.txt'].replace('Market', unique());
  await admin.importGtfs({ code: networkCode, file: feedFile({ ...FEED, 'stops.txt': stops }) });
  return (await admin.listGtfsImports()).items.find((item) => item.networkCode === networkCode);
}

const newRoute = ({ unique }) => ({ networkCode, code: unique(), name: 'Sample route' });
const aRoute = async (scene) => scene.admin.createRoute(newRoute(scene));
const newFare = async (scene) => ({
  networkCode,
  routeCode: (await aRoute(scene)).code,
  fareIdr: 4000,
  startsOn: nextMonth(scene.server),
});
const newValidator = async (scene) => ({
  networkCode,
  routeCode: (await aRoute(scene)).code,
  label: 'Sample bus',
});

export const networkRows = {
  listNetworks: [SIGNED_IN],
  getRouteGuide: [SIGNED_IN, () => ({ code: networkCode })],
  updateNetwork: [ADMIN, () => ({ code: networkCode, name: 'Sample Lines' })],
  importGtfs: [ADMIN, () => ({ code: networkCode, file })],
  listGtfsImports: [ADMIN],
  previewGtfsUndo: [ADMIN, byId(anImport)],
  undoGtfsImport: [ADMIN, byId(anImport)],
  listRoutes: [ADMIN],
  getRoute: [ADMIN, byId(aRoute)],
  createRoute: [ADMIN, newRoute],
  updateRoute: [ADMIN, async (scene) => ({ id: (await aRoute(scene)).id, name: 'Sample detour' })],
  listFares: [ADMIN],
  scheduleFare: [ADMIN, newFare],
  cancelFare: [ADMIN, byId(async (scene) => scene.admin.scheduleFare(await newFare(scene)))],
  listValidators: [ADMIN],
  createValidator: [ADMIN, newValidator],
  revokeValidator: [ADMIN, byId(async (scene) => scene.admin.createValidator(await newValidator(scene)))],
};
