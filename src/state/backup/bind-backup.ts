import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindBackup: StoreBinding = () => combineCleanups();
