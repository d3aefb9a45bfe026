import { MAX_PAGE_SIZE } from '@bus-ticket-running/contract';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client.js';

export const queryClient = new QueryClient({
  // A failure shows at once with its own Retry, rather than as a page that seems to load for ever.
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** Reloads whatever is on screen. Every command ends with this. */
export const refreshReads = () => queryClient.invalidateQueries({ queryKey: ['api'] });

/** For a read that riders change. The console has no socket, so it asks again while its page is in view. */
export const KEEP_CURRENT = { refetchInterval: 5000 };

export function useRead(endpoint, input = {}, options = {}) {
  return useQuery({
    queryKey: ['api', endpoint, input],
    queryFn: ({ signal }) => api[endpoint](input, { signal }),
    ...options,
  });
}

/** A list a page at a time; `data` is the items loaded so far. */
export function usePages(endpoint, input = {}, options = {}) {
  return useInfiniteQuery({
    queryKey: ['api', endpoint, input, 'pages'],
    queryFn: ({ pageParam, signal }) => api[endpoint]({ ...input, cursor: pageParam }, { signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...options,
  });
}

/** Every item of a list that is short by nature, such as a network's routes. */
export function useWholeList(endpoint, input = {}) {
  return useQuery({
    queryKey: ['api', endpoint, input, 'whole'],
    async queryFn({ signal }) {
      const items = [];
      let cursor;
      do {
        const page = await api[endpoint]({ ...input, limit: MAX_PAGE_SIZE, cursor }, { signal });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  });
}
