import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindBlobs: StoreBinding = () => combineCleanups();
