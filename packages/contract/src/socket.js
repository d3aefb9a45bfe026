import { z } from 'zod';

export const SOCKET_PATH = '/socket';
export const MAX_WATCHED = 20;

/** The server closes with this when the token is missing, refused or has run out: refresh and reconnect. */
export const SOCKET_SIGN_IN_NEEDED = 4401;

const Topic = { resource: z.string().max(40), id: z.string().max(80) };

/**
 * What a client sends. `signIn` comes first, so that no token stands in a URL. A rider hears of their
 * own data unasked; `watch` adds something shared, such as an event's places.
 *
 * The server answers `{type: 'ready'}`, then `{type: 'stale', resource, id?}` as things change, and
 * `{type: 'ready'}` again whenever it may have missed some: refetch everything on screen. When a crowd
 * hears the same, it carries `withinMs`: refetch once, at a random moment within that time.
 */
export const SocketRequest = z.discriminatedUnion('type', [
  z.object({ type: z.literal('signIn'), accessToken: z.string() }),
  z.object({ type: z.literal('watch'), ...Topic }),
  z.object({ type: z.literal('unwatch'), ...Topic }),
]);

/** Gives `hear(event)`, which calls `refetch(resource)` when a socket's event asks for it, and `stop()`. */
export function createRefetcher(refetch) {
  const timers = new Map();
  function refetchNow(resource) {
    clearTimeout(timers.get(resource));
    timers.delete(resource);
    refetch(resource);
  }
  return {
    hear({ resource, withinMs }) {
      if (!withinMs) refetchNow(resource);
      else if (!timers.has(resource))
        timers.set(
          resource,
          setTimeout(() => refetchNow(resource), Math.random() * withinMs),
        );
    },
    stop: () => timers.forEach((timer) => clearTimeout(timer)),
  };
}
