import { KIB, SECOND_MS } from '@protocol/limits';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** "0 B", "23 KB", "1.4 MB". Units are binary, as the attachment limit is. */
export function formatByteSize(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= KIB && unitIndex < BYTE_UNITS.length - 1) {
    value /= KIB;
    unitIndex++;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** "0:42", "12:05", "1:02:03". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Number.isFinite(durationMs) ? Math.max(0, Math.round(durationMs / SECOND_MS)) : 0;
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const paddedSeconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${paddedSeconds}`
    : `${minutes}:${paddedSeconds}`;
}
