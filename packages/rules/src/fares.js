/** Of dated changes, the one in force at an instant. On a tie, the later in the list wins. */
export function changeInForce(changes, at) {
  let current;
  for (const change of changes) {
    const startsAt = Date.parse(change.startsAt);
    if (startsAt <= at && (!current || startsAt >= Date.parse(current.startsAt))) current = change;
  }
  return current;
}

/** A route's own fare if it has one at that instant, else its network's, else null. */
export function fareAt(fares, routeCode, at) {
  const fareOf = (code) =>
    changeInForce(
      fares.filter((fare) => fare.routeCode === code),
      at,
    )?.fareIdr;
  return fareOf(routeCode) ?? fareOf(null) ?? null;
}

// A ticket that needs more rides than this to pay off is no saving to anybody.
const MOST_RIDES_A_DAY = 12;

/**
 * The fewest paid rides at which a product costs no more than the balance would have been charged,
 * or null if it never does. A daily cap or a low fare can keep a ticket from ever paying off.
 */
export function ridesToPayOff(product, { fareIdr, dailyCapIdr }) {
  if (!fareIdr) return null;
  const rides = Math.max(1, Math.ceil(product.priceIdr / fareIdr));
  const days = Math.ceil(product.validHours / 24);
  const mostChargedIdr = (dailyCapIdr ?? Infinity) * days;
  return rides <= (product.rides ?? MOST_RIDES_A_DAY * days) && product.priceIdr <= mostChargedIdr
    ? rides
    : null;
}

/** What this rider pays for one ride from the balance, before any cap. */
export function riderFare(fullFareIdr, network, concession, at) {
  if (!concession || at < Date.parse(concession.validFrom) || at >= Date.parse(concession.validUntil)) {
    return fullFareIdr;
  }
  const concessionFareIdr = concession.kind === 'student' ? network.studentFareIdr : network.seniorFareIdr;
  return Math.min(fullFareIdr, concessionFareIdr ?? fullFareIdr);
}
