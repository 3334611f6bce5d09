import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindGroups: StoreBinding = () => combineCleanups();
