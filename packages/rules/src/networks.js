import { zoneOfCity } from './time.js';

const CITY_OF_NETWORK = { bali_bus: 'bali', jogja_bus: 'jogja' };

export const NETWORK_CODES = Object.keys(CITY_OF_NETWORK);

const cityOfNetwork = (networkCode) => CITY_OF_NETWORK[networkCode];
export const networkOfCity = (city) => NETWORK_CODES.find((code) => CITY_OF_NETWORK[code] === city);
export const zoneOfNetwork = (networkCode) => zoneOfCity(cityOfNetwork(networkCode));
export const otherNetwork = (networkCode) => NETWORK_CODES.find((code) => code !== networkCode);

export const balanceOn = (accounts, networkCode) =>
  accounts.find((account) => account.networkCode === networkCode).balanceIdr;
