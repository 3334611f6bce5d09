import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindCalls: StoreBinding = () => combineCleanups();
