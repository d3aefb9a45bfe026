import { BookingInput, DateInput } from '@bus-ticket-running/contract';
import {
  MINUTE_MS,
  nextVisitDates,
  priceOfBooking,
  visitDateRange,
  whyNotVisit,
} from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useCheckout } from '../../hooks/useCheckout';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useRead, useWatch } from '../../hooks/useRead';

const SUGGESTED_DATES = 3;

/** What a visitor has chosen of one offer, what it comes to, and each field's fault as a key of the wording. */
export function useVisitOrder(attraction, offer, asked) {
  const now = useNow();
  const { points } = useMe();
  const range = visitDateRange(attraction, now);
  const suggestedDates = nextVisitDates(attraction, now, SUGGESTED_DATES);
  const [visitDate, setVisitDate] = useState(asked.visitDate ?? suggestedDates[0] ?? range.first);
  const [qty, setQty] = useState(() => BookingInput.shape.qty.safeParse(Number(asked.qty)).data ?? 1);
  const { isOffered: hasCheckout } = useCheckout();
  const [preferredWay, setPaidWith] = useState(hasCheckout ? 'money' : 'points');
  const ways = ['money', 'points'].filter((way) => priceOfBooking(offer, way, 1) !== null);
  const paidWith = ways.includes(preferredWay) ? preferredWay : ways[0];
  const total = priceOfBooking(offer, paidWith, qty);

  const isDate = DateInput.safeParse(visitDate).success;
  const whyNot = isDate ? whyNotVisit(attraction, visitDate, now) : 'date';
  useWatch('visitDays', attraction.id);
  const day = useRead(
    'getVisitDay',
    { id: attraction.id, visitDate },
    { enabled: !whyNot, staleTime: 0, gcTime: MINUTE_MS },
  );
  const placesLeft = day.data?.offers.find(({ id }) => id === offer.id)?.placesLeft;

  const faults = {
    visitDate: whyNot ?? (placesLeft === 0 ? 'sold_out' : null),
    qty: placesLeft > 0 && qty > placesLeft ? 'sold_out' : null,
    paidWith:
      paidWith === 'points'
        ? total > points && 'insufficient_points'
        : !hasCheckout && 'no_checkout_for_visits',
  };
  return {
    ...{ visitDate, qty, paidWith, setVisitDate, setQty, setPaidWith },
    ...{ now, range, suggestedDates, ways, total, points, placesLeft, faults },
    isReady: !Object.values(faults).some(Boolean),
  };
}
