import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { accountKey } from '../storage/storage';

// Android reads no stored value over about 2 MB.
const MOST_STORED_CHARACTERS = 1_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A read that cannot reach the server fails, so that the screen can say so; it does not wait unseen.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 15_000,
      gcTime: Infinity,
    },
  },
});

function firstPageOnly(query) {
  const { data } = query.state;
  const kept = data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
  // What comes back from storage shows at once, and is fetched again.
  const state = {
    ...query.state,
    data: kept,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Keeps the newest reads that fit. */
export function serializeCache(cache) {
  let room = MOST_STORED_CHARACTERS;
  const queries = cache.clientState.queries
    .map(firstPageOnly)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

// Whichever version stored them, they are kept: the first start after an update may have no signal.
const deserializeCache = (text) => ({ ...JSON.parse(text), buster: '' });

/** A stored read that cannot be drawn would never be fetched again. With no signal, all are kept. */
export function dropStaleReads() {
  if (onlineManager.isOnline()) queryClient.removeQueries({ predicate: ({ state }) => state.isInvalidated });
}

/** Loads what this account saw last and stores what it sees from now on, until the returned function is called. */
export async function keepCacheFor(userId) {
  let keeping = true;
  const options = {
    queryClient,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: accountKey(userId, 'reads'),
      serialize: serializeCache,
      deserialize: deserializeCache,
      throttleTime: 300,
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // Writes are throttled, so one may still be due after signing out.
        setItem: async (key, value) => keeping && AsyncStorage.setItem(key, value),
      },
    }),
    // The default drops a read whose last refetch failed, which is just when it is needed.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
  // A cache that cannot be read has been removed by now, and the app starts without it.
  await persistQueryClientRestore(options).catch(() => {});
  const unsubscribe = persistQueryClientSubscribe(options);
  return () => {
    keeping = false;
    unsubscribe();
  };
}
