import operators from './operators/index.js';

/**
 * The console's pages, in menu order. Each resource gives:
 *
 * - `name`: its address, `#/<name>`, and `pages`: a component for each path under it
 * - `label`, `icon` and `group`: its place in the menu
 * - `needs`: an endpoint; only roles that may call it see the resource
 * - `homeOf`: a role that lands here after signing in
 */
export const resources = [operators];
