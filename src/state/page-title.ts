import { observable, observe } from '@legendapp/state';
import { setPageTitle } from '@/platform/page-title';

export const pageTitle$ = observable({ screenTitle: '', unreadCount: 0 });

observe(() => {
  const { screenTitle, unreadCount } = pageTitle$.get();
  const title = screenTitle ? `${screenTitle} · Fernline` : 'Fernline';
  setPageTitle(unreadCount > 0 ? `(${unreadCount}) ${title}` : title);
});
