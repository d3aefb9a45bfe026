import { transactional } from '../../platform/http/index.js';
import { cancelFare, listFares, scheduleFare } from './fares.js';
import { importGtfs } from './gtfs/import.js';
import { listGtfsImports, previewGtfsUndo, undoGtfsImport } from './gtfs/undo.js';
import { getRouteGuide } from './guide.js';
import { listNetworks, updateNetwork } from './networks.js';
import { createRoute, getRoute, listRoutes, updateRoute } from './routes.js';
import { createValidator, listValidators, revokeValidator } from './validators.js';

export { startOfChange } from './fares.js';
export { mergeFeed } from './gtfs/import.js';
export { findStopsNear } from './nearbyStops.js';
export { loadNetworks, updateNetwork } from './networks.js';
export { findRouteName } from './routes.js';
export { findValidators, listValidators } from './validators.js';

export const networksFeature = () => ({
  routes: {
    listNetworks,
    updateNetwork: transactional(updateNetwork),
    getRouteGuide,
    importGtfs,
    listGtfsImports,
    previewGtfsUndo,
    undoGtfsImport: transactional(undoGtfsImport),
    listRoutes,
    getRoute,
    createRoute: transactional(createRoute),
    updateRoute: transactional(updateRoute),
    listFares,
    scheduleFare: transactional(scheduleFare),
    cancelFare: transactional(cancelFare),
    listValidators,
    createValidator: transactional(createValidator),
    revokeValidator: transactional(revokeValidator),
  },
});
