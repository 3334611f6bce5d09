import type { ReactNode } from 'react';
import { getReactionOfUser, setReaction } from '@/lib/reactions/reactions';
import type { Message } from '@/lib/storage/stored-message';
import { getClient } from '@/state/session/session-state';
import { QuickEmojiRow, type QuickEmojiRowProps } from './QuickEmojiRow';

/** The header of the message menu. */
export function QuickReactionRow({
  message,
  close,
}: { message: Message } & Pick<QuickEmojiRowProps, 'close'>): ReactNode {
  return (
    <QuickEmojiRow
      ownEmoji={getReactionOfUser(message, getClient().userId)}
      onReact={(emoji) => setReaction(getClient(), message.id, emoji)}
      close={close}
    />
  );
}
