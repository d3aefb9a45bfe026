const SCHEME = /^([a-z][a-z0-9+.-]*):/i;
const ORIGIN = /^https?:\/\/[^/?#\\]+/i;
const NEVER_OPENED = new Set(['about', 'blob', 'busticketrunning', 'content', 'data', 'file', 'javascript']);

const originOf = (url) => ORIGIN.exec(url)?.[0].toLowerCase();

export const isWebLink = (url) => ORIGIN.test(url);

/** Android's `intent://pay#Intent;scheme=gojek;end` is the link `gojek://pay`. */
export function plainLink(url) {
  const intent = /^intent:(.*?)#Intent;(?:.*;)?scheme=([^;]+);/i.exec(url);
  return intent ? `${intent[2]}:${intent[1]}` : url;
}

/** Where a link that the checkout page follows belongs: 'inside' the webview, 'outside' or 'nowhere'. */
export function placeOfLink(url, sites) {
  if (sites.some((site) => originOf(site) === originOf(url))) return 'inside';
  const scheme = SCHEME.exec(plainLink(url))?.[1].toLowerCase();
  return !scheme || scheme === 'intent' || NEVER_OPENED.has(scheme) ? 'nowhere' : 'outside';
}
