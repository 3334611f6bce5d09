import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindVault: StoreBinding = () => combineCleanups();
