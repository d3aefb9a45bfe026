export * from './approval.js';
export * from './cohorts.js';
export * from './course.js';
export * from './entries.js';
export * from './results.js';
export * from './schedule.js';
