import { DAY_MS } from '@protocol/limits';

const DAYS_PER_WEEK = 7;
const formatters = new Map<string, Intl.DateTimeFormat>();

/** In the device's locale. Formatters are cached because creating one is slow on Hermes. */
export function formatTimestamp(timestamp: number, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify(options);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(undefined, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(timestamp);
}

/** Local calendar days from `earlier` to `later`. */
export function countCalendarDays(earlier: number, later: number): number {
  return Math.round((new Date(later).setHours(0, 0, 0, 0) - new Date(earlier).setHours(0, 0, 0, 0)) / DAY_MS);
}

export function formatClockTime(timestamp: number): string {
  return formatTimestamp(timestamp, { hour: 'numeric', minute: '2-digit' });
}

function formatDate(timestamp: number, now: number, month: 'short' | 'long'): string {
  const isThisYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
  return formatTimestamp(timestamp, { day: 'numeric', month, year: isThisYear ? undefined : 'numeric' });
}

/** For list rows: the time today, the weekday this week, otherwise the date. */
export function formatListTime(timestamp: number, now: number): string {
  const ageInDays = countCalendarDays(timestamp, now);
  if (ageInDays <= 0) return formatClockTime(timestamp);
  return ageInDays < DAYS_PER_WEEK
    ? formatTimestamp(timestamp, { weekday: 'short' })
    : formatDate(timestamp, now, 'short');
}

export function formatDayLabel(timestamp: number, now: number): string {
  const ageInDays = countCalendarDays(timestamp, now);
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return ageInDays < DAYS_PER_WEEK
    ? formatTimestamp(timestamp, { weekday: 'long' })
    : formatDate(timestamp, now, 'long');
}
