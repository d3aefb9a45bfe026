import HomeEvents from '../events/discover/HomeEvents';
import HomeAttractions from '../explore/HomeAttractions';
import HomeTickets from '../pass/tickets/HomeTickets';
import HomeRuns from '../runs/HomeRuns';

/** What Home shows under the balance, the scan button and the level, from the top. An area adds its section here. */
export const homeSections = [HomeTickets, HomeRuns, HomeEvents, HomeAttractions];
