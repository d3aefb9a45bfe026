import { MINUTE_MS } from '@bus-ticket-running/rules';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { pagedReadOptions, readOptions } from '../services/server/reads';
import { watchTopic } from '../services/realtime';

/** A read of the endpoint table, by name: shown at once from the phone's copy, then kept fresh. */
export function useRead(name, input, queryOptions) {
  return useQuery({ ...readOptions(name, input), ...queryOptions });
}

/** A list that comes in pages, with all that has come so far as `items`. `PagedList` draws it. */
export function usePagedRead(name, input, queryOptions) {
  const list = useInfiniteQuery({ ...pagedReadOptions(name, input), ...queryOptions });
  const items = useMemo(() => list.data?.pages.flatMap((page) => page.items) ?? [], [list.data]);
  return { ...list, items };
}

/** Keeps reads of something shared fresh while the caller is mounted. The rider's own need no asking. */
export function useWatch(resource, id) {
  useEffect(() => watchTopic(resource, id), [resource, id]);
}

/** For a search: it is soon forgotten, so that it never crowds a BIB or a booking out of the phone's storage. */
export const PASSING = { gcTime: MINUTE_MS };

/** The newer of a record's `own` read and its `copy` in a `larger` one, which is there even if it was never opened. */
export const newerRead = (own, larger, copy) =>
  copy && larger.dataUpdatedAt > own.dataUpdatedAt ? { ...larger, data: copy } : own;
