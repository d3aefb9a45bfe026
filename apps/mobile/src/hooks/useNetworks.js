import { networkOfCity } from '@bus-ticket-running/rules';
import { setPreference, usePreferences } from '../context/preferences';
import { useMe } from './useMe';
import { useRead } from './useRead';

/** The networks in the order that the app shows them. */
export const SHOWN_NETWORKS = ['bali_bus', 'jogja_bus'];

export const chooseNetwork = (networkCode) => setPreference({ networkCode });

/**
 * The Bali / Jogja choice, which is remembered, the function that changes it, and whether it is a mere guess.
 * A screen that was opened for one network passes it as `asked`.
 */
export function useChosenNetwork(asked) {
  const chosen = usePreferences((preferences) => preferences.networkCode);
  const city = useMe()?.city;
  const known = [asked, chosen, networkOfCity(city)].find((code) => SHOWN_NETWORKS.includes(code));
  return [known ?? 'jogja_bus', chooseNetwork, !known];
}

/** A network's name, fare and settings; undefined until they have been fetched once. */
export function useNetwork(networkCode) {
  return useRead('listNetworks').data?.items.find((network) => network.code === networkCode);
}
