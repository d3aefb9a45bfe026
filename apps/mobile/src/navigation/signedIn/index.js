export { default } from './SignedIn';

/** On a phone the whole app is installed. */
export function prepareSignedIn() {}
