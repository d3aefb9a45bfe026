export const SOCKET_PATH = '/socket';
export const MAX_WATCHED = 20;

/** The server closes with this when the token is missing, refused or has run out: refresh and reconnect. */
export const SOCKET_SIGN_IN_NEEDED = 4401;

/**
 * Gives `hear(event)` and `stop()`. It calls `refetch(resource)` at once for ordinary news. For a crowd's it
 * calls `refetch(resource, id)`: first at a random moment, then once in each `withinMs` while the news lasts.
 */
export function createRefetcher(refetch) {
  const topics = new Map();

  function wait(topic, ms) {
    topic.timer = setTimeout(() => {
      if (!topic.isStale) return topics.delete(topic.key);
      topic.isStale = false;
      refetch(topic.resource, topic.id);
      wait(topic, topic.withinMs);
    }, ms);
  }

  return {
    hear({ resource, id, withinMs }) {
      if (!withinMs) return refetch(resource);
      const key = `${resource}/${id}`;
      if (!topics.has(key)) {
        topics.set(key, { key, resource, id });
        wait(topics.get(key), Math.random() * withinMs);
      }
      Object.assign(topics.get(key), { isStale: true, withinMs });
    },
    stop: () => topics.forEach(({ timer }) => clearTimeout(timer)),
  };
}
