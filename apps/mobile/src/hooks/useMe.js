import { zoneOfCity } from '@bus-ticket-running/rules';
import { useRead } from './useRead';

/** The signed-in user. `Root` has loaded it before any screen that can ask. */
export const useMe = () => useRead('getMe').data;

/** The zone for times that belong to no network or event. */
export const useHomeZone = () => zoneOfCity(useMe()?.city);
