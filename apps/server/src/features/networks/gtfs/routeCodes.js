import { indexBy } from '../../../platform/lists.js';
import { codeKeyOf } from '../routes.js';

// Leaves room for a number within a code's 20 characters.
const STEM_LENGTH = 14;

/**
 * A map from each of a feed's routes to its code in the network. GTFS lets routes share a name or have
 * no short one, but signs and fares need a code of their own that no later feed moves to another route.
 */
export function assignCodes(storedRoutes, feedRoutes) {
  const byFeedKey = indexBy(storedRoutes, (route) => route.feedKey);
  const byCode = indexBy(storedRoutes, (route) => route.code);
  const byCodeKey = indexBy(storedRoutes, (route) => codeKeyOf(route.code));
  const storedAs = (code) => byCodeKey.get(codeKeyOf(code));
  const [codes, given, givenKeys, lastNumbers] = [new Map(), new Set(), new Set(), new Map()];

  const isFree = (code) => !givenKeys.has(codeKeyOf(code));
  function unusedCodeLike(wanted) {
    let code = wanted;
    while (!isFree(code) || storedAs(code)?.withdrawn === false) {
      lastNumbers.set(wanted, (lastNumbers.get(wanted) ?? 1) + 1);
      code = `${wanted.slice(0, STEM_LENGTH).toWellFormed()}-${lastNumbers.get(wanted)}`;
    }
    return storedAs(code)?.code ?? code;
  }
  const claims = [
    ({ feedKey }) => feedKey && byFeedKey.get(feedKey)?.code,
    ({ code, name }) => byCode.get(code)?.name === name && code,
    ({ code, isCodeMadeUp }) => !isCodeMadeUp && byCode.get(code)?.code,
    ({ code, isCodeMadeUp }) => !isCodeMadeUp && isFree(code) && (storedAs(code)?.code ?? code),
    ({ code }) => unusedCodeLike(code),
  ];
  // A ferry must not take over the signs of a bus with its number.
  const busesFirst = feedRoutes.toSorted((a, b) => Boolean(b.isBus) - Boolean(a.isBus));
  for (const claim of claims) {
    for (const route of busesFirst) {
      const code = !codes.has(route) && claim(route);
      if (!code || given.has(code)) continue;
      codes.set(route, code);
      given.add(code);
      givenKeys.add(codeKeyOf(code));
    }
  }
  return codes;
}
