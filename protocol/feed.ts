import { z } from 'zod';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { DAY_MS } from './limits';
import { attachmentSchema, emojiSchema } from './message-content';
import { createPageSchema } from './paging';
import { createTextSchema, emptySchema, idSchema, timestampSchema } from './primitives';
import { profileSchema } from './users';

/** Lengths count grapheme clusters. */
export const FEED_LIMITS = {
  postTextLength: 2000,
  commentTextLength: 1000,
  mediaPerPost: 10,
  storyLifetimeMs: DAY_MS,
  activeStoriesPerAuthor: 30,
  postsPerPage: 20,
  commentsPerPage: 50,
} as const;

export const FEED_ERRORS = defineErrors({
  postUnavailable: [404, "This post isn't available"],
  postGroupUnavailable: [403, "You're no longer in this group. Choose another audience."],
  postMediaInUse: [403, "A photo or video can't be used here. Remove it and add it again."],
  unsupportedPostMedia: [400, 'Only photos and videos can be published.'],
  tooManyPostMedia: [400, `You can add at most ${FEED_LIMITS.mediaPerPost} photos or videos.`],
  tooManyStories: [409, `You can have at most ${FEED_LIMITS.activeStoriesPerAuthor} stories at a time.`],
});

const postKindSchema = z.enum(['post', 'story']);
export type PostKind = z.infer<typeof postKindSchema>;

const audienceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['public', 'followers']) }),
  z.object({ type: z.literal('group'), groupId: idSchema }),
]);
export type Audience = z.infer<typeof audienceSchema>;

const postMediaSchema = attachmentSchema.refine(
  ({ kind }) => kind === 'photo' || kind === 'video',
  FEED_ERRORS.unsupportedPostMedia.message,
);

export const postTextSchema = createTextSchema({ label: 'Text', maxLength: FEED_LIMITS.postTextLength });

export const postInputSchema = z
  .object({
    /** Made by the client, so that a retry publishes once. */
    postId: idSchema,
    kind: postKindSchema,
    audience: audienceSchema,
    text: postTextSchema,
    media: z.array(postMediaSchema).max(FEED_LIMITS.mediaPerPost, FEED_ERRORS.tooManyPostMedia.message),
  })
  .refine(({ text, media }) => text !== '' || media.length > 0, {
    path: ['text'],
    error: 'Write something, or add a photo or video.',
  });
export type PostInput = z.infer<typeof postInputSchema>;

/** What posts and stories have in common. */
const publicationSchema = z.object({
  id: idSchema,
  author: profileSchema,
  audience: z.enum(['public', 'followers', 'group']),
  group: z.object({ id: idSchema, name: z.string() }).nullable(),
  text: z.string(),
  media: z.array(attachmentSchema),
  createdAt: timestampSchema,
  canDelete: z.boolean(),
});
export type Publication = z.infer<typeof publicationSchema>;

const postSchema = publicationSchema.extend({
  /** False for the author of a group post who has left that group. */
  canRespond: z.boolean(),
  reactions: z.array(z.object({ emoji: z.string(), count: z.int(), isOwn: z.boolean() })),
  commentCount: z.int(),
});
export type Post = z.infer<typeof postSchema>;

const storySchema = publicationSchema.extend({ expiresAt: timestampSchema, isSeen: z.boolean() });
export type Story = z.infer<typeof storySchema>;

const storyAuthorSchema = z.object({
  author: profileSchema,
  hasUnseen: z.boolean(),
  /** When the author's newest story expires. */
  expiresAt: timestampSchema,
});
export type StoryAuthor = z.infer<typeof storyAuthorSchema>;

const commentSchema = z.object({
  id: idSchema,
  author: profileSchema,
  text: z.string(),
  createdAt: timestampSchema,
  canDelete: z.boolean(),
});
export type PostComment = z.infer<typeof commentSchema>;

export const commentTextSchema = createTextSchema({
  label: 'A comment',
  maxLength: FEED_LIMITS.commentTextLength,
  isRequired: true,
});

const postIdInputSchema = z.object({ postId: idSchema });
const pageInputSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export const publishPostEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/posts/:postId',
  input: postInputSchema,
  output: z.object({ expiresAt: timestampSchema.nullable() }),
});

export const getPostEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/posts/:postId',
  input: postIdInputSchema,
  output: postSchema,
});

/** Deletes a post or a story. */
export const deletePostEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/posts/:postId',
  input: postIdInputSchema,
  output: emptySchema,
});

export const listFeedEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/feed',
  input: pageInputSchema,
  output: createPageSchema(postSchema),
});

export const listUserPostsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/users/:userId/posts',
  input: pageInputSchema.extend({ userId: idSchema }),
  output: createPageSchema(postSchema),
});

export const setPostReactionEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/posts/:postId/reaction',
  input: postIdInputSchema.extend({
    emoji: emojiSchema.regex(/^[\p{Extended_Pictographic}\p{Emoji_Component}]+$/u).nullable(),
  }),
  output: emptySchema,
});

/** Newest first. */
export const listCommentsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/posts/:postId/comments',
  input: pageInputSchema.extend({ postId: idSchema }),
  output: createPageSchema(commentSchema),
});

const commentInputSchema = postIdInputSchema.extend({ commentId: idSchema, text: commentTextSchema });
export type CommentInput = z.infer<typeof commentInputSchema>;

export const addCommentEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/comments/:commentId',
  input: commentInputSchema,
  output: emptySchema,
});

export const deleteCommentEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/comments/:commentId',
  input: z.object({ commentId: idSchema }),
  output: emptySchema,
});

/** The caller comes first, then authors with unseen stories, then the most recent. */
export const listStoryAuthorsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/stories',
  input: emptySchema,
  output: z.array(storyAuthorSchema),
});

/** Oldest first. */
export const listUserStoriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/users/:userId/stories',
  input: z.object({ userId: idSchema }),
  output: z.array(storySchema),
});

export const markStorySeenEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/stories/:storyId/view',
  input: z.object({ storyId: idSchema }),
  output: emptySchema,
});

export const POST_QUERY_ENDPOINTS = [
  listFeedEndpoint,
  listUserPostsEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
];
export const STORY_QUERY_ENDPOINTS = [listStoryAuthorsEndpoint, listUserStoriesEndpoint];
