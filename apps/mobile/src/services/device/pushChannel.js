import { QueryObserver } from '@tanstack/react-query';
import { api } from '../server/api';
import { queryClient } from '../server/queryCache';
import { readOptions } from '../server/reads';
import { serverClock } from '../server/serverClock';

/**
 * The local `PushChannel`. With no push vendor, it fires what reaches the inbox while the app is open.
 * A vendor's version would offer the same `register` and `onMessage`; each returns the function that ends it.
 */
function createLocalPushChannel() {
  const listeners = new Set();
  return {
    register() {
      const registeredAt = serverClock.now();
      const fired = new Set();
      const newest = new QueryObserver(queryClient, readOptions('listNotifications', { limit: 5 }));
      return newest.subscribe(({ data }) => {
        for (const message of [...(data?.items ?? [])].reverse()) {
          if (fired.has(message.id) || message.readAt || Date.parse(message.createdAt) < registeredAt)
            continue;
          fired.add(message.id);
          listeners.forEach((listener) => listener(message));
        }
      });
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fireTest: () => api.sendTestNotification(),
  };
}

export const PushChannel = createLocalPushChannel();
