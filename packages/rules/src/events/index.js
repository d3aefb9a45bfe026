export * from './entries.js';
export * from './schedule.js';
