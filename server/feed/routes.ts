import {
  addCommentEndpoint,
  deleteCommentEndpoint,
  deletePostEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
  listFeedEndpoint,
  listStoryAuthorsEndpoint,
  listUserPostsEndpoint,
  listUserStoriesEndpoint,
  markStorySeenEndpoint,
  publishPostEndpoint,
  setPostReactionEndpoint,
} from '@protocol/feed';
import { MINUTE_MS } from '@protocol/limits';
import type { ServerContext } from '../context';
import { getUserRoom } from '../infrastructure/realtime';
import type { Viewer } from './access-rules';
import { deleteExpiredStories, deleteGroupPosts, deletePost, deleteUserFeedData } from './delete-posts';
import { canReadPostMedia } from './post-media';
import { listFeedPosts, listUserPosts, loadPost } from './post-queries';
import { publishPost } from './publish-post';
import { addComment, deleteComment, listComments, setPostReaction } from './responses';
import { listStoryAuthors, listUserStories, markStorySeen } from './stories';

export function registerFeed(context: ServerContext): void {
  const { rest, database, clock, realtime, rateLimiter, runTransaction, jobs, hooks } = context;
  const createViewer = (userId: string): Viewer => ({ userId, now: new Date(clock.now()) });

  rest.addRoute(listFeedEndpoint, ({ cursor }, { userId }) =>
    listFeedPosts(database, createViewer(userId), cursor),
  );

  rest.addRoute(listUserPostsEndpoint, ({ userId: authorId, cursor }, { userId }) =>
    listUserPosts(database, createViewer(userId), authorId, cursor),
  );

  rest.addRoute(getPostEndpoint, ({ postId }, { userId }) =>
    loadPost(database, createViewer(userId), postId),
  );

  rest.addRoute(publishPostEndpoint, async (input, { userId }) => {
    await rateLimiter.consumePoints('publish', userId);
    const expiresAt = await runTransaction((transaction) => publishPost(transaction, userId, input));
    return { expiresAt: expiresAt?.getTime() ?? null };
  });

  rest.addRoute(deletePostEndpoint, async ({ postId }, { userId }) => {
    await runTransaction((transaction) => deletePost(transaction, userId, postId));
    return {};
  });

  rest.addRoute(setPostReactionEndpoint, async (input, { userId }) => {
    await rateLimiter.consumePoints('send', userId);
    await runTransaction((transaction) => setPostReaction(transaction, userId, input));
    return {};
  });

  rest.addRoute(listCommentsEndpoint, (input, { userId }) => listComments(database, userId, input));

  rest.addRoute(addCommentEndpoint, async (input, { userId }) => {
    await rateLimiter.consumePoints('publish', userId);
    await runTransaction((transaction) => addComment(transaction, userId, input));
    return {};
  });

  rest.addRoute(deleteCommentEndpoint, async ({ commentId }, { userId }) => {
    await runTransaction((transaction) => deleteComment(transaction, userId, commentId));
    return {};
  });

  rest.addRoute(listStoryAuthorsEndpoint, (_input, { userId }) =>
    listStoryAuthors(database, createViewer(userId)),
  );

  rest.addRoute(listUserStoriesEndpoint, ({ userId: authorId }, { userId }) =>
    listUserStories(database, createViewer(userId), authorId),
  );

  rest.addRoute(markStorySeenEndpoint, async ({ storyId }, { userId }) => {
    await markStorySeen(database, createViewer(userId), storyId);
    realtime.invalidateQueries(getUserRoom(userId), [listStoryAuthorsEndpoint]);
    return {};
  });

  jobs.addJob('delete expired stories', MINUTE_MS, () => runTransaction(deleteExpiredStories));
  hooks.canReadPostMedia = (userId, blobId) => canReadPostMedia(database, createViewer(userId), blobId);
  hooks.accountDeletion.push(deleteUserFeedData);
  hooks.groupDeletion.push(deleteGroupPosts);
}
