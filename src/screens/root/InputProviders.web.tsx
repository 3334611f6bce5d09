// Browsers need no root for gestures or the keyboard, which keeps Reanimated out of the first download.
export { Fragment as InputProviders } from 'react';
