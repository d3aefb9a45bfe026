import { MAX_PAGE_SIZE } from '@bus-ticket-running/contract/client';
import { newerRead, usePagedRead, useRead } from '../../hooks/useRead';

/** The visits still to make, soonest first. The phone stores a list's first page, so that is a long one. */
export const useCurrentBookings = () =>
  usePagedRead('listBookings', { phase: 'current', limit: MAX_PAGE_SIZE });

export function useBooking(id) {
  const own = useRead('getBooking', { id }, { staleTime: 0 });
  const list = useCurrentBookings();
  const listed = list.items.find((booking) => booking.id === id);
  return newerRead(own, list, listed);
}
