import type { Message } from '@/lib/storage/stored-message';
import type { OpenMessageMenu } from '../menu/use-message-menu';

export interface BubblePartProps {
  message: Message;
  isOutgoing: boolean;
  onOpenMenu: OpenMessageMenu;
}
