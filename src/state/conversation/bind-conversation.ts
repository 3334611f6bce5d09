import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindConversation: StoreBinding = () => combineCleanups();
