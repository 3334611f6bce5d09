import { combineCleanups, type StoreBinding } from '../session/store-binding';

export const bindAttachments: StoreBinding = () => combineCleanups();
