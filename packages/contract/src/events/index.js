import { organiserEndpoints } from './organiserEndpoints.js';
import { riderEndpoints } from './riderEndpoints.js';

export * from './inputs.js';
export { MAX_RESULT_ROWS } from './organiserEndpoints.js';
export * from './refusals.js';
export * from './schemas.js';

export const eventsEndpoints = { ...riderEndpoints, ...organiserEndpoints };
