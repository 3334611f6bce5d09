import { when } from '@legendapp/state';
import { sessionStatus$ } from '@/state/session/session-state';

/** Keeps the web app's files in the browser once someone has signed in, so that it opens without the server. */
export function enableOfflineCache(): void {
  void when(() => sessionStatus$.get() === 'ready')
    .then(() => navigator.serviceWorker.register('/service-worker.js'))
    .catch((error: unknown) => console.warn('service worker registration failed', error));
}
