import type { StoreBinding } from '../session/store-binding';
import { clearAllTrays } from './tray-store';

export const bindAttachments: StoreBinding = () => clearAllTrays;
