import { Keyboard } from 'react-native';
import { deleteMessagesForEveryone, deleteMessagesForMe } from '@/lib/messages/message-actions';
import { canDeleteForEveryone } from '@/lib/messages/message-permissions';
import type { Message } from '@/lib/storage/stored-message';
import { useConversationState } from '@/state/conversation/conversation-state';
import { getClient } from '@/state/session/session-state';
import { useDeletePrompt } from './delete-prompt';
import type { DeletePrompt } from './delete-scopes';

function buildDeletePrompt(messageCount: number, offersEveryone: boolean): DeletePrompt {
  const title = messageCount === 1 ? 'Delete this message?' : `Delete ${messageCount} messages?`;
  const pronoun = messageCount === 1 ? 'it' : 'them';
  return offersEveryone
    ? {
        title,
        message: `Remove ${pronoun} from your devices only, or from everyone's. This can't be undone.`,
        scopes: ['me', 'everyone'],
      }
    : {
        title,
        message: `This removes ${pronoun} from all your devices, but not from anyone else's. It can't be undone.`,
        scopes: ['me'],
      };
}

/** Returns a function that asks for whom to delete, deletes, and resolves to false if the user cancelled. */
export function useDeleteFlow(): (messages: Message[]) => Promise<boolean> {
  const state = useConversationState();
  const promptForScope = useDeletePrompt();
  return async (messages) => {
    const client = getClient();
    const { role } = state.getConversation();
    const offersEveryone =
      !state.getReadOnlyReason() && messages.every((message) => canDeleteForEveryone(client, message, role));
    Keyboard.dismiss();
    const scope = await promptForScope(buildDeletePrompt(messages.length, offersEveryone));
    if (!scope) return false;
    const messageIds = messages.map(({ id }) => id);
    if (scope === 'everyone') await deleteMessagesForEveryone(client, messageIds);
    else await deleteMessagesForMe(client, messageIds);
    if (messageIds.some((id) => id === state.edit$.peek()?.message.id)) state.edit$.set(null);
    return true;
  };
}
