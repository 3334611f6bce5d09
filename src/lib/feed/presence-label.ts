import type { Presence } from '@protocol/social';
import { countCalendarDays, formatClockTime, formatDayLabel } from '../text/time-labels';

export function formatPresence(presence: Presence, now: number): string | null {
  if (presence.status === 'hidden') return null;
  if (presence.status === 'online') return 'online';
  const ageInDays = countCalendarDays(presence.lastSeenAt, now);
  if (ageInDays > 1) return `last seen ${formatDayLabel(presence.lastSeenAt, now)}`;
  return `last seen ${ageInDays === 1 ? 'yesterday' : formatClockTime(presence.lastSeenAt)}`;
}
