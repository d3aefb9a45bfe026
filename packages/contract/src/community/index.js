import { z } from 'zod';
import { ById, Id, PageQuery, pageOf } from '../common.js';

export const MAX_FOLLOWED = 5000;

export const communityEndpoints = {
  follow: {
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow someone; safe to repeat',
    params: ById,
  },
  unfollow: {
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following someone; safe to repeat',
    params: ById,
  },
  listFollowing: {
    method: 'GET',
    path: '/following',
    summary: 'The people you follow, latest first',
    query: PageQuery,
    reply: pageOf(z.object({ userId: Id, displayName: z.string().nullable() })),
    resource: 'following',
  },
};

export const communityRefusals = {};
