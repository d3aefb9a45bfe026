import { newerRead, usePagedRead, useRead } from '../../../hooks/useRead';

// After a finish by phone, more runs can still better the result.
const isUpcoming = ({ status, resultSource, event }) =>
  (status === 'pending_payment' || status === 'confirmed' || resultSource === 'phone') &&
  (event.status === 'upcoming' || event.status === 'under_way');
const bySoonest = (a, b) => Date.parse(a.event.startsAt) - Date.parse(b.event.startsAt);

/** The runner's entries: those still to run, soonest first, and the rest, latest first. */
export function useEntries() {
  const list = usePagedRead('listRegistrations');
  return {
    list,
    upcoming: list.items.filter(isUpcoming).sort(bySoonest),
    past: list.items.filter((entry) => !isUpcoming(entry)).sort((a, b) => bySoonest(b, a)),
  };
}

export function useEntry(id) {
  const own = useRead('getRegistration', { id }, { staleTime: 0 });
  const { list } = useEntries();
  const listed = list.items.find((entry) => entry.id === id);
  return newerRead(own, list, listed);
}
