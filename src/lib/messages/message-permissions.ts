import type { MemberRole } from '@protocol/conversations';
import { LIMITS } from '@protocol/limits';
import type { ClientCore } from '../client/client-core';
import { getMessageContent, type Message } from '../storage/stored-message';

// These decide what the menu offers. The server enforces author and deadline.

function isOwnMessageWithin(core: ClientCore, message: Message, windowMs: number): boolean {
  if (message.senderId !== core.userId) return false;
  // The window starts when the server accepts the message.
  return message.seq === null || core.serverTime.now() - message.sentAt <= windowMs;
}

/** A forward is not editable, because its label attributes the text to someone else. */
export function canEditMessage(core: ClientCore, message: Message): boolean {
  const content = getMessageContent(message);
  if (!content || content.isForwarded || content.attachments?.[0]?.kind === 'voice') return false;
  return isOwnMessageWithin(core, message, LIMITS.editWindowMs);
}

/** A group's admin may delete anyone's message, at any age. */
export function canDeleteForEveryone(core: ClientCore, message: Message, role: MemberRole): boolean {
  if (message.body.type === 'deleted') return false;
  return role === 'admin' || isOwnMessageWithin(core, message, LIMITS.deleteForEveryoneWindowMs);
}
