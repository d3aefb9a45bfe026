/** On a phone the app and its QR decoder are installed, so there is nothing to fetch ahead. */
export function prepareForNoSignal() {}
