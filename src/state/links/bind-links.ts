import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindLinks: StoreBinding = () => combineCleanups();
