import { navigateOnSuccess } from '@/components/layout/navigate-on-success';
import { navigateToChat } from '@/components/layout/navigation';
import { openDirectConversation } from '@/lib/conversations/conversation-actions';
import { runWrite } from '@/state/queries/writes';
import { showErrorToast } from '@/state/toast';

export async function startDirectChat(userId: string): Promise<void> {
  const request = runWrite((client) => openDirectConversation(client, userId));
  await navigateOnSuccess(request, navigateToChat).catch(showErrorToast);
}
