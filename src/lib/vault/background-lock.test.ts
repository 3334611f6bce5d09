import { systemClock } from '@protocol/clock';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BackgroundLock } from './background-lock';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startInBackground() {
  const lockVault = vi.fn();
  const backgroundLock = new BackgroundLock(systemClock, lockVault);
  backgroundLock.enterBackground();
  return { backgroundLock, lockVault };
}

test('locks after 60 seconds in the background', () => {
  const { lockVault } = startInBackground();
  vi.advanceTimersByTime(60_000);
  expect(lockVault).toHaveBeenCalled();
});

test('does not lock when the app returns sooner', () => {
  const { backgroundLock, lockVault } = startInBackground();
  vi.advanceTimersByTime(59_000);
  backgroundLock.enterForeground();
  vi.advanceTimersByTime(60_000);
  expect(lockVault).not.toHaveBeenCalled();
});

test('locks on return when timers were suspended', () => {
  const { backgroundLock, lockVault } = startInBackground();
  vi.setSystemTime(Date.now() + 60_000);
  backgroundLock.enterForeground();
  expect(lockVault).toHaveBeenCalled();
});

test('locks on return when the clock was set back', () => {
  const { backgroundLock, lockVault } = startInBackground();
  vi.setSystemTime(Date.now() - 1000);
  backgroundLock.enterForeground();
  expect(lockVault).toHaveBeenCalled();
});
