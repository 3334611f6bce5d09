import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindNotifications: StoreBinding = () => combineCleanups();
