export { default as account } from './account.js';
export { default as boarding } from './boarding.js';
export { default as common } from './common.js';
export { default as events } from './events.js';
export { default as fields } from './fields.js';
export { default as pass } from './pass.js';
export { default as refusals } from './refusals.js';
