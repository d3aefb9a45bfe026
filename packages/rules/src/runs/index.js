export * from './analysis.js';
export * from './competing.js';
export * from './earning.js';
export * from './fixes.js';
export * from './hiddenEnds.js';
export * from './periods.js';
export * from './track.js';
