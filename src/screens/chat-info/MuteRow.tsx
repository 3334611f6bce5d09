import { useValue } from '@legendapp/state/react';
import type { Conversation } from '@protocol/conversations';
import { DAY_MS, HOUR_MS } from '@protocol/limits';
import { MAX_TIMESTAMP } from '@protocol/primitives';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';
import { getPressAnchor, type Anchor } from '@/components/popups/menu-trigger';
import { showMenu } from '@/components/popups/show-menu';
import { isConversationMuted } from '@/lib/conversations/conversation-status';
import { formatTimestamp } from '@/lib/text/time-labels';
import { coarseNow$ } from '@/state/connection';
import { getClient } from '@/state/session/session-state';
import { changeChatSettings } from '../chats/chat-actions';

const MUTE_DURATIONS = [
  { label: 'For 8 hours', icon: Clock, durationMs: 8 * HOUR_MS },
  { label: 'For 1 week', icon: Clock, durationMs: 7 * DAY_MS },
  { label: 'Always', icon: BellOff, durationMs: Infinity },
];

function showMuteMenu(conversation: Conversation, anchor: Anchor): Promise<void> {
  const actions = MUTE_DURATIONS.map(({ label, icon, durationMs }) => ({
    label,
    icon,
    onSelect: () =>
      changeChatSettings(conversation, {
        mutedUntil: Math.min(getClient().serverTime.now() + durationMs, MAX_TIMESTAMP),
      }),
  }));
  return showMenu({ label: 'Mute', anchor, actions });
}

function describeMute(mutedUntil: number | null): string {
  if (mutedUntil === null || mutedUntil === MAX_TIMESTAMP) return 'Muted';
  return `Muted until ${formatTimestamp(mutedUntil, { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' })}`;
}

export function MuteRow({ conversation }: { conversation: Conversation }): ReactNode {
  const isMuted = useValue(() => isConversationMuted(conversation, coarseNow$.get()));
  return isMuted ? (
    <ListRow
      icon={Bell}
      title="Unmute"
      subtitle={describeMute(conversation.mutedUntil)}
      onPress={() => changeChatSettings(conversation, { mutedUntil: null })}
    />
  ) : (
    <ListRow
      icon={BellOff}
      title="Mute"
      onPress={(event) => showMuteMenu(conversation, getPressAnchor(event))}
    />
  );
}
