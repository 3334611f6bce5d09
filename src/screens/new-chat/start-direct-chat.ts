import { navigateToChat } from '@/components/layout/navigation';
import { openDirectConversation } from '@/lib/conversations/conversation-actions';
import { runWrite } from '@/state/queries/writes';
import { showErrorToast } from '@/state/toast';

export function startDirectChat(userId: string): Promise<void> {
  return runWrite((client) => openDirectConversation(client, userId)).then(navigateToChat, showErrorToast);
}
