// A cohort is the accounts in an event that may all be one person. It may just as well be a carrier's or a
// university's runners, so it is judged only by what it does, and is never refused.

const WASTERS = 10;
const WASTERS_OF_OFFERS = 2;
const HARMLESS_IN_LINE = 10;

/**
 * Whether a cohort waits behind everyone else in a category. Its `wasters` held a place and did not take it.
 * One that `isSetBack` does not get its turn back by growing smaller.
 */
export const shouldSetBack = ({ wasters, wastersOfOffers, entered, inLine, isSetBack }) =>
  (isSetBack || inLine > HARMLESS_IN_LINE) &&
  (wasters >= WASTERS || wastersOfOffers >= WASTERS_OF_OFFERS) &&
  wasters > entered;
