import type { GroupSummary } from '@protocol/groups';
import { LIMITS } from '@protocol/limits';
import { useGroupConversation } from '@/state/groups/use-group-conversation';

type JoinState = 'open' | 'joined' | 'full' | 'banned';

export function useJoinState({ id, viewerStatus, memberCount }: GroupSummary): JoinState {
  // The local conversation is live, while the summary may be cached.
  if (useGroupConversation(id)?.isMember) return 'joined';
  if (viewerStatus === 'banned') return 'banned';
  return memberCount >= LIMITS.groupMembers ? 'full' : 'open';
}
