import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindFeed: StoreBinding = () => combineCleanups();
