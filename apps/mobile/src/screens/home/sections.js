import HomeEvents from '../events/discover/HomeEvents';
import HomeTickets from '../pass/HomeTickets';
import RunPrompt from './RunPrompt';

/** What Home shows under the balance, the scan button and the level, from the top. An area adds its section here. */
export const homeSections = [HomeTickets, HomeEvents, RunPrompt];
