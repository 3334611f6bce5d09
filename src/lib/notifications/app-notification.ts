import type { Activity } from '@protocol/activity';

export type NotificationKind = 'directMessages' | 'groupMessages' | 'missedCalls' | 'groupRequests' | 'feed';

export type NotificationPreferences = Record<NotificationKind | 'messageText', boolean>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  directMessages: true,
  groupMessages: true,
  missedCalls: true,
  groupRequests: true,
  feed: true,
  messageText: true,
};

export interface AppNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export function describeActivity({
  actorId,
  subject,
}: Activity): Pick<AppNotification, 'body' | 'path'> & { kind: NotificationKind } {
  switch (subject.kind) {
    case 'invitation':
      return { kind: 'groupRequests', body: `Invited you to ${subject.groupName}`, path: '/invitations' };
    case 'joinRequest':
      return {
        kind: 'groupRequests',
        body: `Asked to join ${subject.groupName}`,
        path: `/group/${subject.groupId}/info`,
      };
    case 'comment':
      return { kind: 'feed', body: 'Commented on your post', path: `/post/${subject.postId}` };
    case 'follow':
      return { kind: 'feed', body: 'Started following you', path: `/user/${actorId}` };
    case 'followRequest':
      return { kind: 'feed', body: 'Asked to follow you', path: `/user/${actorId}` };
    case 'missedCall':
      return { kind: 'missedCalls', body: 'Missed call', path: '/calls' };
  }
}
