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
 * - `tab`: { name, path, icon, label, component }, where `label` is a key of the wording
 * - `screens`: { Name: { path, component, options? } }, stacked over the tabs; `path` is its link
 * - `Background`: a component that draws nothing, mounted for as long as someone is signed in
 *
 * Tabs stand in this order.
 */
export const areas = [account, pass, boarding, events, explore, community, runs, rewards, settings];
