import { observable } from '@legendapp/state';
import { addAppFocusListener, isAppFocused } from '@/platform/app-focus';

export const isAppFocused$ = observable(isAppFocused());

addAppFocusListener(() => isAppFocused$.set(isAppFocused()));
