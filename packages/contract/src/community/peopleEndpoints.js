import { z } from 'zod';
import { User } from '../account/schemas.js';
import { ById, PageQuery, pageOf, typedText } from '../common.js';
import { Follower, MediaUrl, Person, Profile } from './schemas.js';

const peopleList = { method: 'GET', query: PageQuery, reply: pageOf(Person), resource: 'people' };

export const peopleEndpoints = {
  searchPeople: {
    ...peopleList,
    path: '/users',
    summary: 'Riders with a word of their name that starts with each word of `name`',
    query: PageQuery.extend({ name: typedText(1, 80) }),
  },
  suggestPeople: {
    method: 'GET',
    path: '/suggested-people',
    summary: 'A few riders you do not follow: those who posted lately first, then those of your city',
    reply: pageOf(Person),
    resource: 'people',
  },
  getProfile: {
    method: 'GET',
    path: '/users/:id',
    summary: 'What anyone may see of a person',
    params: ById,
    reply: Profile,
    resource: 'people',
  },
  listUserFollowers: {
    ...peopleList,
    path: '/users/:id/followers',
    summary: 'Who follows a person, latest first',
    params: ById,
    reply: pageOf(Follower),
  },
  listUserFollowing: {
    ...peopleList,
    path: '/users/:id/following',
    summary: 'Whom a person follows, latest first',
    params: ById,
  },
  listFollowing: { ...peopleList, path: '/following', summary: 'The people you follow, latest first' },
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
  acceptFollower: {
    method: 'PUT',
    path: '/followers/:id',
    summary: 'Let a follower see your runs for followers; safe to repeat',
    params: ById,
  },
  removeFollower: {
    method: 'DELETE',
    path: '/followers/:id',
    summary: 'Make someone stop following you, without telling them; safe to repeat',
    params: ById,
  },
  listBlocked: { ...peopleList, path: '/blocked', summary: 'The people you have blocked, latest first' },
  block: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Hide you and someone from each other, and end your follows both ways; safe to repeat',
    params: ById,
  },
  unblock: {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Lift your block; safe to repeat',
    params: ById,
  },
  setAvatar: {
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Make one of your uploads your picture, or remove it with null',
    body: z.object({ avatarUrl: MediaUrl.nullable() }),
    reply: User,
  },
};
