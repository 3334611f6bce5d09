import type { GroupType } from '@protocol/conversations';
import { MINUTE_MS } from '@protocol/limits';
import { countCalendarDays, formatDayLabel } from '../text/time-labels';

const ACTIVE_NOW_WINDOW_MS = 10 * MINUTE_MS;

export const GROUP_TYPE_LABELS: Record<GroupType, string> = {
  public: 'Public',
  private: 'Private',
  exclusive: 'Exclusive',
};

export function formatMemberCount(memberCount: number): string {
  return memberCount === 1 ? '1 member' : `${memberCount} members`;
}

export function describeGroupSize({ type, memberCount }: { type: GroupType; memberCount: number }): string {
  return memberCount === 0
    ? 'Deleted group'
    : `${GROUP_TYPE_LABELS[type]} · ${formatMemberCount(memberCount)}`;
}

export function describeGroupActivity(lastMessageAt: number | null, now: number): string {
  if (lastMessageAt === null) return 'No messages yet';
  if (now - lastMessageAt < ACTIVE_NOW_WINDOW_MS) return 'Active now';
  const dayLabel = formatDayLabel(lastMessageAt, now);
  return countCalendarDays(lastMessageAt, now) <= 1
    ? `Active ${dayLabel.toLowerCase()}`
    : `Active on ${dayLabel}`;
}

/** Who can read what a member writes. */
export function describeGroupAudience({
  type,
  sharesHistory,
}: {
  type: GroupType;
  sharesHistory: boolean;
}): string {
  const audiences: Record<GroupType, string> = {
    public: sharesHistory
      ? 'Anyone can join this group and read its recent messages.'
      : 'Anyone can join this group, and read only what is sent after they join.',
    private: 'Any member can invite people, who read only what is sent after they join.',
    exclusive: 'Only admins can add people, who read only what is sent after they join.',
  };
  return `Encrypted between members. ${audiences[type]}`;
}
