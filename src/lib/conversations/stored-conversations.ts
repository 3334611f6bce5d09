import type { Conversation } from '@protocol/conversations';
import type { Profile } from '@protocol/users';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { getSortKeyOfSeq } from '../storage/stored-message';

export const conversations = defineCollection<Conversation>('conversations');

export interface AccountState {
  profile: Profile;
  blockedUserIds: string[];
}
export const accountStates = defineCollection<AccountState>('accountState');

const WATERMARK_FIELDS = ['readSeq', 'othersDeliveredSeq', 'othersReadSeq'] as const;
type WatermarkField = (typeof WATERMARK_FIELDS)[number];

export async function saveConversation(
  transaction: StoreTransaction,
  serverState: Conversation,
): Promise<void> {
  const stored = await transaction.getRecord(conversations, serverState.id);
  const merged = { ...serverState };
  // A local watermark can be ahead: it is unreported, or its event overtook this response.
  for (const field of WATERMARK_FIELDS) merged[field] = Math.max(serverState[field], stored?.[field] ?? 0);
  if (JSON.stringify(merged) === JSON.stringify(stored)) return;

  transaction.putRecord(conversations, merged.id, merged);
  if (merged.clearedSeq > (stored?.clearedSeq ?? 0)) {
    transaction.removeMessagesBefore(merged.id, getSortKeyOfSeq(merged.clearedSeq + 1));
  }
}

/** Returns whether the watermark rose. */
export async function raiseWatermark(
  transaction: StoreTransaction,
  conversationId: string,
  field: WatermarkField,
  seq: number,
): Promise<boolean> {
  const conversation = await transaction.getRecord(conversations, conversationId);
  if (!conversation || conversation[field] >= seq) return false;
  transaction.putRecord(conversations, conversationId, { ...conversation, [field]: seq });
  return true;
}
