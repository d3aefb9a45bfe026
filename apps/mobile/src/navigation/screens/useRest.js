import * as rest from './rest';

const INSTALLED = { data: rest };

/** The module `rest.js`, in the shape of a read. On a phone the whole app is installed. */
export const useRest = () => INSTALLED;
