import { useStore } from 'react-admin';

/** The validator of the bus that this phone is checking, `{ code, name, routeCode }`: rides are taken on it. */
export const useThisBus = () => useStore('checking.bus', null);

/** The attraction, `{ id, name }`, whose gate this phone serves, once it has admitted someone. */
export const useThisGate = () => useStore('checking.gate', null);
