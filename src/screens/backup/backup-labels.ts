import { countCalendarDays, formatClockTime, formatDayLabel } from '@/lib/text/time-labels';

/** For example "Today at 18:05". */
export function formatBackupTime(createdAt: number, now: number): string {
  return `${formatDayLabel(createdAt, now)} at ${formatClockTime(createdAt)}`;
}

/** The same inside a sentence, where "today" and "yesterday" take no capital. */
export function formatBackupTimeInSentence(createdAt: number, now: number): string {
  const label = formatBackupTime(createdAt, now);
  return countCalendarDays(createdAt, now) <= 1 ? label.charAt(0).toLowerCase() + label.slice(1) : label;
}
