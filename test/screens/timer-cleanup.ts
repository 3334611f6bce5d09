import { afterAll } from '@jest/globals';

// The app's long timers, such as cache expiry and a shared file's deletion, would keep Jest's process alive.

const timers: NodeJS.Timeout[] = [];

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(createTimer, _thisValue, parameters: Parameters<typeof setTimeout>) {
    const timer = createTimer(...parameters);
    timers.push(timer);
    return timer;
  },
});

afterAll(() => {
  for (const timer of timers) clearTimeout(timer);
});
