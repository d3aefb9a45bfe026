import { z } from 'zod';
import { City } from '../account/schemas.js';
import { Id, Instant, NetworkCode, typedText } from '../common.js';
import { RunSummary } from '../runs/index.js';

export const MAX_FOLLOWED = 5000;
export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTOS = 6;
export const MAX_COMMENT_LENGTH = 500;
export const REPORTS_TO_HIDE = 3;

export const POST_TYPES = ['journey', 'diary', 'run'];
export const REPORT_REASONS = ['spam', 'abuse', 'explicit', 'privacy', 'other'];

export const ReportReason = z.enum(REPORT_REASONS, 'choose');
export const MediaUrl = z.string('unknown_media').max(500, 'unknown_media');
const DraftId = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .nullish()
  .describe('Made once by the client: a repeat with the same one gives what the first call made');

export const PostFields = z.object({
  type: z.enum(POST_TYPES, 'choose'),
  text: typedText(0, MAX_POST_LENGTH).default(''),
  mediaUrls: z
    .array(z.unknown())
    .max(MAX_POST_PHOTOS, 'too_many_photos')
    .pipe(z.array(MediaUrl))
    .nullish()
    .describe(`Up to ${MAX_POST_PHOTOS} of your own uploads`),
  runId: Id.nullish(),
  tripId: Id.nullish(),
  draftId: DraftId,
});

/** Refuses a post with nothing in it. `photosField` names its list of photos. */
export const withContent = (fields, photosField) =>
  fields.refine((post) => Boolean(post.text || post[photosField]?.length || post.runId || post.tripId), {
    path: ['text'],
    error: 'empty_post',
  });

export const NewPost = withContent(PostFields, 'mediaUrls');

export const NewComment = z.object({ text: typedText(1, MAX_COMMENT_LENGTH), draftId: DraftId });

const Author = z.object({
  id: Id,
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
});

export const Person = Author.extend({ userId: Id, city: City, isFollowed: z.boolean() });

export const Follower = Person.extend({
  awaitsAcceptance: z
    .boolean()
    .describe('They follow you, but see no runs for followers until you accept them or follow back'),
});

export const Profile = Follower.extend({
  level: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  followsYou: z.boolean(),
  isBlocked: z.boolean().describe('By you. Someone who blocked you is not found.'),
});

const SharedTrip = z.object({ networkCode: NetworkCode, routeCode: z.string(), date: z.string() });

const PostContent = z.object({
  id: Id,
  authorId: Id,
  author: Author,
  type: z.enum(POST_TYPES),
  text: z.string(),
  mediaUrls: z.array(z.string()),
  photos: z.array(z.object({ url: z.string(), width: z.int().nullable(), height: z.int().nullable() })),
  likeCount: z.int(),
  commentCount: z.int(),
  hidden: z.boolean().describe('Waiting for review; only its author and admins see it meanwhile'),
  createdAt: Instant,
});

export const Post = PostContent.extend({
  position: z.int().describe('Higher for a newer post'),
  draftId: z.string().nullable().describe('For its author'),
  runId: Id.nullable(),
  run: RunSummary.nullable().describe('Null once the run is private, deleted or not for this reader'),
  tripId: Id.nullable(),
  trip: SharedTrip.nullable(),
  isLiked: z.boolean(),
  isReported: z.boolean(),
});

export const ReportedPost = PostContent.extend({
  runTitle: z.string().nullable(),
  isAuthorSuspended: z.boolean(),
  reasons: z.array(ReportReason).describe('One for each report that is not yet cleared'),
});

export const Comment = z.object({
  id: Id,
  postId: Id,
  authorId: Id,
  author: Author,
  text: z.string(),
  canDelete: z.boolean(),
  createdAt: Instant,
});
