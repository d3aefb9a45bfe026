import { z } from 'zod';

const Topic = { resource: z.string().max(40), id: z.string().max(80) };

/**
 * What a client sends. `signIn` comes first, so that no token stands in a URL. A rider hears of their
 * own data unasked; `watch` adds something shared, such as an event's places.
 *
 * The server answers `{type: 'ready'}`, then `{type: 'stale', resource, id?}` as things change, and
 * `{type: 'ready'}` again whenever it may have missed some: refetch everything on screen. When a crowd
 * hears the same, it carries `withinMs`: refetch at a random moment within that time, and no more often.
 */
export const SocketRequest = z.discriminatedUnion('type', [
  z.object({ type: z.literal('signIn'), accessToken: z.string() }),
  z.object({ type: z.literal('watch'), ...Topic }),
  z.object({ type: z.literal('unwatch'), ...Topic }),
]);
