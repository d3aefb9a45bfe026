import { choicesIn, whyNotTakingEntries } from '@bus-ticket-running/rules';
import { queryClient } from '../server/queryCache';
import { readOptions } from '../server/reads';
import { serverClock } from '../server/serverClock';

function withPlaces(known, placesLeft, now) {
  const { myRegistration: entry, myWaiting } = known;
  const hasAliasIn = known.categories.some(({ whyNotRegister }) => whyNotRegister === 'mailbox_in_event');
  // The phone knows a category by its code alone.
  const standing = {
    entry,
    hasAliasIn,
    waiting: myWaiting && { ...myWaiting, categoryId: myWaiting.categoryCode },
  };
  const categories = known.categories.map((before) => {
    const category = { ...before, placesLeft: placesLeft[before.code] ?? before.placesLeft };
    return { ...category, ...choicesIn(known, { ...category, id: category.code }, standing, now) };
  });
  return { ...known, categories, whyNotOpen: whyNotTakingEntries({ ...known, categories }, now) };
}

/** In a crowd the event is fetched again only later, so the news itself brings the places left. */
export const showPlaces = ({ id, placesLeft }) =>
  queryClient.setQueriesData(
    { queryKey: readOptions('getEvent', { id }).queryKey, type: 'active' },
    (event) =>
      event && event.status !== 'cancelled' ? withPlaces(event, placesLeft, serverClock.now()) : undefined,
  );
