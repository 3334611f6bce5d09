import type { Attachment } from '@protocol/message-content';

export interface ViewerItem {
  /** Identifies the item while the list around it changes. */
  key: string;
  attachment: Attachment;
  caption?: string;
}

/** To the previous or the next item. */
export type PageStep = -1 | 1;
