import { networkOfCity } from '@bus-ticket-running/rules';
import { setPreference, usePreferences } from '../context/preferences';
import { useMe } from './useMe';
import { useRead } from './useRead';

/** The networks in the order that the app shows them. */
export const SHOWN_NETWORKS = ['bali_bus', 'jogja_bus'];

const chooseNetwork = (networkCode) => setPreference({ networkCode });

/**
 * The Bali / Jogja choice, which is remembered, and the function that changes it.
 * A screen that was opened for one network passes it as `asked`.
 */
export function useChosenNetwork(asked) {
  const chosen = usePreferences((preferences) => preferences.networkCode);
  const city = useMe()?.city;
  const known = [asked, chosen, networkOfCity(city), 'jogja_bus'].find((code) =>
    SHOWN_NETWORKS.includes(code),
  );
  return [known, chooseNetwork];
}

/** A network's name, fare and settings; undefined until they have been fetched once. */
export function useNetwork(networkCode) {
  return useRead('listNetworks').data?.items.find((network) => network.code === networkCode);
}
