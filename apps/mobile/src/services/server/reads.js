import { calls } from '@bus-ticket-running/contract/client';
import { api } from './api';
import { queryClient } from './queryCache';

// Routes and fares change seldom, and the socket says when they do.
const SLOW_RESOURCE = 'networks';
const SLOW_STALE_MS = 10 * 60_000;

// The phone's copy stands in for a server that is out of reach, not for a record that it says has gone.
queryClient.getQueryCache().subscribe(({ action, query }) => {
  if (action?.type === 'error' && action.error.code === 'not_found') query.setState({ data: undefined });
});

/** The react-query options of a read. Its key starts with the resource that the socket names when it goes stale. */
export function readOptions(name, input = {}) {
  const { resource = name } = calls[name];
  return {
    queryKey: [resource, name, input],
    queryFn: ({ signal }) => api[name](input, { signal }),
    ...(resource === SLOW_RESOURCE && { staleTime: SLOW_STALE_MS }),
  };
}

export function pagedReadOptions(name, input = {}) {
  const options = readOptions(name, input);
  return {
    ...options,
    queryKey: [...options.queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => api[name]({ ...input, cursor: pageParam ?? undefined }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/**
 * Fetches again what is on screen of one resource, or of all; the rest waits until it is next shown.
 * With an `id`, only the reads that ask for it.
 */
export const markStale = (resource, id) =>
  queryClient.invalidateQueries({
    queryKey: resource && [resource],
    predicate: ({ queryKey: [, , input] }) => !id || input?.id === id,
  });

/** After a command, anything of the rider's own may have changed. */
export const markOwnDataStale = () =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey: [resource] }) => resource !== SLOW_RESOURCE && resource !== 'getHealth',
  });
