import { randomUUID } from 'node:crypto';
import {
  addCommentEndpoint,
  listUserPostsEndpoint,
  listUserStoriesEndpoint,
  setPostReactionEndpoint,
  type PostKind,
} from '@protocol/feed';
import { followUserEndpoint } from '@protocol/social';
import type { Client } from '@/lib/client/client';
import { publishPost } from '@/lib/feed/publish-post';
import type { SampleMembers } from './sample-members';

type Handle = keyof SampleMembers;

interface SamplePost {
  author: Handle;
  text: string;
  responses: { responder: Handle; emoji: string; comment?: string }[];
}

/** Oldest first. */
const POSTS: SamplePost[] = [
  {
    author: 'amara',
    text: 'First tomatoes from the balcony. Three of them, and I am unreasonably proud.',
    responses: [{ responder: 'mei', emoji: '❤️', comment: 'Save one for me!' }],
  },
  {
    author: 'kenji',
    text: 'Got the roll from the coast back. Thirty-six frames, and the best is the one I took by accident.',
    responses: [{ responder: 'noor', emoji: '😂' }],
  },
  {
    author: 'ivo',
    text: 'The route for Sunday is up: 11 km around the lake, easy pace. Nobody runs alone.',
    responses: [{ responder: 'mei', emoji: '👍', comment: 'Count me in.' }],
  },
  {
    author: 'noor',
    text: 'The ferns are out along the ridge path 🌿 Go early, while the mist is still in the valley.',
    responses: [
      { responder: 'ivo', emoji: '❤️', comment: 'Which gate did you start from?' },
      { responder: 'amara', emoji: '❤️' },
      { responder: 'kenji', emoji: '😮', comment: "I'll bring the camera on Saturday." },
    ],
  },
];

const STORIES: { author: Handle; text: string }[] = [
  { author: 'noor', text: 'On the ridge until sunset. Back online at eight.' },
  { author: 'mei', text: 'Day five of the new starter. It lives! 🍞' },
];

async function publishText(client: Client, kind: PostKind, text: string): Promise<string> {
  const postId = randomUUID();
  await publishPost(client, { postId, kind, audience: { type: 'public' }, text, media: [] });
  return postId;
}

async function seedPost(members: SampleMembers, { author, text, responses }: SamplePost): Promise<void> {
  const { rest: authorRest, userId } = members[author];
  const { items: earlierPosts } = await authorRest.callEndpoint(listUserPostsEndpoint, { userId });
  if (earlierPosts.length > 0) return;

  const postId = await publishText(members[author], 'post', text);
  for (const { responder, emoji, comment } of responses) {
    const { rest } = members[responder];
    await rest.callEndpoint(followUserEndpoint, { userId });
    await rest.callEndpoint(setPostReactionEndpoint, { postId, emoji });
    if (comment)
      await rest.callEndpoint(addCommentEndpoint, { postId, commentId: randomUUID(), text: comment });
  }
}

/** Publishes each post once, and each story whenever the previous one has expired. */
export async function seedSamplePosts(members: SampleMembers): Promise<void> {
  for (const post of POSTS) await seedPost(members, post);
  for (const { author, text } of STORIES) {
    const client = members[author];
    const activeStories = await client.rest.callEndpoint(listUserStoriesEndpoint, { userId: client.userId });
    if (activeStories.length === 0) await publishText(client, 'story', text);
  }
}
