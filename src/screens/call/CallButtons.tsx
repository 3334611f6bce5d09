import type { CallMedia } from '@protocol/calls';
import type { Conversation } from '@protocol/conversations';
import { useValue } from '@legendapp/state/react';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import type { IconGlyph } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { isOnline$ } from '@/state/connection';
import { placeCall } from './call-flows';

export const CALL_MEDIA_ICONS: Record<CallMedia, IconGlyph> = { audio: Phone, video: Video };
const OFFLINE_STYLE = { opacity: 0.5 };

/** Offline, the buttons are dimmed but stay pressable, so that a press can say why there is no call. */
export function CallButtons({ conversation }: { conversation: Conversation }): ReactNode {
  const style = useValue(isOnline$) ? undefined : OFFLINE_STYLE;
  if (!conversation.isMember) return null;
  return (
    <>
      <IconButton
        label="Audio call"
        icon={Phone}
        style={style}
        onPress={() => placeCall(conversation.id, 'audio')}
      />
      <IconButton
        label="Video call"
        icon={Video}
        style={style}
        onPress={() => placeCall(conversation.id, 'video')}
      />
    </>
  );
}
