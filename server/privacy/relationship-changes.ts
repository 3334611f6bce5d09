import { POST_QUERY_ENDPOINTS, STORY_QUERY_ENDPOINTS } from '@protocol/feed';
import {
  getPresenceEndpoint,
  getProfileDetailsEndpoint,
  listFollowersEndpoint,
  listFollowRequestsEndpoint,
} from '@protocol/social';
import type { Transaction } from '../database/transaction';
import { getUserRoom } from '../infrastructure/realtime';
import { markProfilesChanged } from '../users/profiles';

const RELATIONSHIP_QUERY_ENDPOINTS = [
  getProfileDetailsEndpoint,
  getPresenceEndpoint,
  listFollowersEndpoint,
  listFollowRequestsEndpoint,
  ...POST_QUERY_ENDPOINTS,
  ...STORY_QUERY_ENDPOINTS,
];

/**
 * Call first in a transaction that changes a follow or a block. It locks both users, so that a follow
 * cannot outlive a concurrent block, and makes their devices refetch what depends on the relationship.
 */
export async function beginRelationshipChange(
  { database, afterCommit }: Transaction,
  userIds: [string, string],
): Promise<void> {
  await markProfilesChanged(database, userIds);
  const rooms = userIds.map(getUserRoom);
  afterCommit((realtime) => {
    realtime.requestSync(rooms);
    realtime.invalidateQueries(rooms, RELATIONSHIP_QUERY_ENDPOINTS);
  });
}
