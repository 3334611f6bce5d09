import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import type { DeliveryState } from '@/lib/conversations/conversation-status';
import { Icon, type IconGlyph } from '../primitives/Icon';

export const DELIVERY_ICON_SIZE = 14;

// Each state has a shape of its own, so none rests on colour alone.
const STATE_ICONS: Record<DeliveryState, { glyph: IconGlyph; label: string }> = {
  pending: { glyph: Clock, label: 'Pending' },
  sent: { glyph: Check, label: 'Sent' },
  delivered: { glyph: CircleCheck, label: 'Delivered' },
  read: { glyph: CheckCheck, label: 'Read' },
  failed: { glyph: CircleAlert, label: 'Failed' },
};

export function DeliveryIcon({
  state,
  isOnBubble = false,
}: {
  state: DeliveryState;
  isOnBubble?: boolean;
}): ReactNode {
  const readColor: ColorName = isOnBubble ? 'outgoingReadTick' : 'accentText';
  const defaultColor: ColorName = isOnBubble ? 'onOutgoingBubble' : 'secondaryText';
  return (
    <Icon
      {...STATE_ICONS[state]}
      size={DELIVERY_ICON_SIZE}
      color={state === 'read' ? readColor : defaultColor}
    />
  );
}
