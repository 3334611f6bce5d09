import { matchesError } from '@protocol/errors';
import {
  FEED_ERRORS,
  getPostEndpoint,
  listCommentsEndpoint,
  listFeedEndpoint,
  listStoryAuthorsEndpoint,
  listUserPostsEndpoint,
  listUserStoriesEndpoint,
  setPostReactionEndpoint,
  deletePostEndpoint,
} from '@protocol/feed';
import { getProfileDetailsEndpoint } from '@protocol/social';
import { saveProfileEndpoint } from '@protocol/users';
import { expect } from 'vitest';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { leaveGroup } from '@/lib/groups/group-actions';
import { createDeviceFactory } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import {
  addTestComment,
  createTestPhoto,
  followUser,
  getMediaStatus,
  publishTestPost,
  setPrivacySettings,
} from '../support/test-posts';
import { test as baseTest } from './fixtures';

const VIEWERS = ['self', 'follower', 'fellowMember', 'formerMember', 'stranger', 'blocked'] as const;
const ALL_BUT_BLOCKED = VIEWERS.filter((viewer) => viewer !== 'blocked');

/** `readers` can open the content; `subscribers` also get it in their feed and stories strip. */
// prettier-ignore
const CONTENT_RULES = [
  { audience: 'public',    visibility: 'everyone',  readers: ALL_BUT_BLOCKED,          subscribers: ['self', 'follower'] },
  { audience: 'public',    visibility: 'followers', readers: ['self', 'follower'],     subscribers: ['self', 'follower'] },
  { audience: 'public',    visibility: 'nobody',    readers: ['self'],                 subscribers: ['self'] },
  { audience: 'followers', visibility: 'everyone',  readers: ['self', 'follower'],     subscribers: ['self', 'follower'] },
  { audience: 'followers', visibility: 'followers', readers: ['self', 'follower'],     subscribers: ['self', 'follower'] },
  { audience: 'followers', visibility: 'nobody',    readers: ['self'],                 subscribers: ['self'] },
  { audience: 'group',     visibility: 'everyone',  readers: ['self', 'fellowMember'], subscribers: ['self', 'fellowMember'] },
  { audience: 'group',     visibility: 'followers', readers: ['self', 'fellowMember'], subscribers: ['self', 'fellowMember'] },
  { audience: 'group',     visibility: 'nobody',    readers: ['self', 'fellowMember'], subscribers: ['self', 'fellowMember'] },
];

const PROFILE_RULES = [
  { visibility: 'everyone', readers: ALL_BUT_BLOCKED },
  { visibility: 'followers', readers: ['self', 'follower'] },
  { visibility: 'nobody', readers: ['self'] },
];

const test = baseTest.extend({
  /** One device for each of VIEWERS. `self` is the author; `blocked` had followed and is still in the group. */
  scenario: [
    async ({ server }, provide) => {
      const { createDevice, closeDevices } = createDeviceFactory(server);
      const devices = Object.fromEntries(
        await Promise.all(VIEWERS.map(async (viewer) => [viewer, await createDevice(viewer)])),
      );
      const { self, follower, fellowMember, formerMember, blocked } = devices;
      const groupId = await createTestGroup(self, [fellowMember, formerMember, blocked]);
      await leaveGroup(formerMember.client, groupId);
      await followUser(follower, self);
      await followUser(blocked, self);
      await setUserBlocked(self.client, blocked.userId, true);

      const { blob: avatar } = await createTestPhoto(self);
      await self.client.blobs.uploadBlobs([avatar.blobId]);
      await self.client.rest.callEndpoint(saveProfileEndpoint, { ...self.identity, avatar });

      await provide({ devices, groupId });
      expect(await closeDevices()).toEqual([]);
    },
    { scope: 'file' },
  ],
});

function expandByViewer<Rule>(rules: Rule[]) {
  return rules.flatMap((rule) => VIEWERS.map((viewer) => ({ ...rule, viewer })));
}

async function isRequestAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (matchesError(error, FEED_ERRORS.postUnavailable)) return false;
    throw error;
  }
}

test.for(expandByViewer(CONTENT_RULES))(
  'content access: viewer $viewer, audience $audience, visibility $visibility',
  async ({ viewer, audience: type, visibility, readers, subscribers }, { scenario, onTestFinished }) => {
    const { self: author, [viewer]: device } = scenario.devices;
    const { userId } = author;
    const { rest } = device.client;
    await setPrivacySettings(author, { profileVisibility: visibility });
    const audience = type === 'group' ? { type, groupId: scenario.groupId } : { type };
    const postPhoto = await createTestPhoto(author);
    const storyPhoto = await createTestPhoto(author);
    const postId = await publishTestPost(author, { audience, media: [postPhoto] });
    const storyId = await publishTestPost(author, { kind: 'story', audience, media: [storyPhoto] });
    // The strip lists authors, so an earlier case's story must not remain.
    onTestFinished(() => author.client.rest.callEndpoint(deletePostEndpoint, { postId: storyId }));

    const profilePosts = await rest.callEndpoint(listUserPostsEndpoint, { userId });
    const profileStories = await rest.callEndpoint(listUserStoriesEndpoint, { userId });
    const feed = await rest.callEndpoint(listFeedEndpoint, {});
    const strip = await rest.callEndpoint(listStoryAuthorsEndpoint, {});
    const isReader = readers.includes(viewer);
    const isSubscriber = subscribers.includes(viewer);
    expect({
      canOpenPost: await isRequestAllowed(rest.callEndpoint(getPostEndpoint, { postId })),
      canReadComments: await isRequestAllowed(rest.callEndpoint(listCommentsEndpoint, { postId })),
      canComment: await isRequestAllowed(addTestComment(device, postId)),
      canReact: await isRequestAllowed(rest.callEndpoint(setPostReactionEndpoint, { postId, emoji: '👍' })),
      isPostOnProfile: profilePosts.items.some(({ id }) => id === postId),
      isStoryOnProfile: profileStories.some(({ id }) => id === storyId),
      postMediaStatus: await getMediaStatus(device, postPhoto),
      storyMediaStatus: await getMediaStatus(device, storyPhoto),
      isPostInFeed: feed.items.some(({ id }) => id === postId),
      isStoryInStrip: strip.length > 0,
    }).toEqual({
      canOpenPost: isReader,
      canReadComments: isReader,
      canComment: isReader,
      canReact: isReader,
      isPostOnProfile: isReader,
      isStoryOnProfile: isReader,
      postMediaStatus: isReader ? 200 : 404,
      storyMediaStatus: isReader ? 200 : 404,
      isPostInFeed: isSubscriber,
      isStoryInStrip: isSubscriber,
    });
  },
);

test.for(expandByViewer(PROFILE_RULES))(
  'profile access: viewer $viewer, visibility $visibility',
  async ({ viewer, visibility, readers }, { scenario }) => {
    const { self: owner, [viewer]: device } = scenario.devices;
    await setPrivacySettings(owner, { profileVisibility: visibility });
    const { isVisible, profile } = await device.client.rest.callEndpoint(getProfileDetailsEndpoint, {
      userId: owner.userId,
    });
    const isReader = readers.includes(viewer);
    expect({ isVisible, hasAvatar: profile.avatar !== null }).toEqual({
      isVisible: isReader,
      hasAvatar: isReader,
    });
  },
);
