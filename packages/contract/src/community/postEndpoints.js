import { z } from 'zod';
import { ADMINS, ById, PageQuery, pageOf } from '../common.js';
import { Comment, NewComment, NewPost, Post, ReportedPost, ReportReason } from './schemas.js';

const Liking = Post.pick({ likeCount: true, isLiked: true });

export const postEndpoints = {
  getFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Your posts and those of the people you follow, newest first',
    query: PageQuery.extend({
      from: z.coerce
        .number()
        .int()
        .min(0)
        .optional()
        .describe("A post's `position`: leaves out newer posts, so that a reader keeps their place"),
    }),
    reply: pageOf(Post).extend({ hasNewer: z.boolean().describe('Whether `from` left any out') }),
    resource: 'posts',
  },
  listUserPosts: {
    method: 'GET',
    path: '/users/:id/posts',
    summary: "A person's posts, newest first",
    params: ById,
    query: PageQuery,
    reply: pageOf(Post),
    resource: 'posts',
  },
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Post text, photos, a run that is not private or a trip, all your own',
    body: NewPost,
    reply: Post,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    params: ById,
    reply: Post,
    resource: 'post',
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete your post, with its photos, likes and comments',
    params: ById,
  },
  like: {
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post; safe to repeat',
    params: ById,
    reply: Liking,
  },
  unlike: {
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take back a like; safe to repeat',
    params: ById,
    reply: Liking,
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, newest first",
    params: ById,
    query: PageQuery,
    reply: pageOf(Comment),
    resource: 'post',
  },
  addComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    params: ById,
    body: NewComment,
    reply: Comment,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete a comment that is yours or under your post',
    params: ById,
  },
  reportPost: {
    method: 'POST',
    path: '/posts/:id/reports',
    summary: 'Report a post; an account counts once, and three hide it until an admin has looked',
    params: ById,
    body: z.object({ reason: ReportReason }),
  },

  listReportedPosts: {
    method: 'GET',
    path: '/admin/posts',
    summary: 'Posts that wait for review, oldest first: `hidden`, or `reported` and still showing',
    access: ADMINS,
    query: PageQuery.extend({ status: z.enum(['hidden', 'reported']).default('hidden') }),
    reply: pageOf(ReportedPost),
  },
  restorePost: {
    method: 'POST',
    path: '/admin/posts/:id/restore',
    summary: "Clear a post's reports and show it again; the same accounts cannot hide it a second time",
    access: ADMINS,
    params: ById,
  },
  removePost: {
    method: 'POST',
    path: '/admin/posts/:id/remove',
    summary: 'Delete a post for good, and tell its author on which ground',
    access: ADMINS,
    deletes: true,
    params: ById,
    body: z.object({ ground: ReportReason }),
  },
};
