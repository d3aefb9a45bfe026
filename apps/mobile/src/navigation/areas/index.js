import account from './account';
import boarding from './boarding';
import community from './community';
import events from './events';
import explore from './explore';
import pass from './pass';
import rewards from './rewards';
import runs from './runs';
import settings from './settings';

/**
 * Each area of the app registers itself in a file of its own, with any of:
 *
 * - `tab`: { name, path, icon, label }, where `label` is a key of the wording
 * - `screens`: { Name: { path, options? } }, stacked over the tabs; `path` is its link
 *
 * Tabs stand in this order. `screens/rest.js` gives each name its component.
 */
export const areas = [account, pass, boarding, events, explore, community, runs, rewards, settings];
