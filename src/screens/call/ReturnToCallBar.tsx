import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { TextScaleLimit } from '@/components/primitives/TextScaleLimit';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { MAX_BAR_SCALE } from '@/constants/typography';
import type { CallState } from '@/lib/calls/call-state';
import { getConversationTitle } from '@/lib/conversations/conversation-status';
import { useConversation } from '@/state/chats';
import { openCallScreen } from './call-flows';
import { CALL_MEDIA_ICONS } from './CallButtons';
import { useCallStatus } from './use-call-status';

export function ReturnToCallBar({ call }: { call: CallState }): ReactNode {
  const conversation = useConversation(call.conversationId);
  const status = useCallStatus(call);
  return (
    <View role="region" aria-label="Current call" style={styles.bar}>
      <TextScaleLimit value={MAX_BAR_SCALE}>
        <Touchable feedback="fade" onPress={openCallScreen} style={styles.button}>
          <Icon glyph={CALL_MEDIA_ICONS[call.local.video ? 'video' : 'audio']} size={18} color="onAccent" />
          <Text variant="smallStrong" color="onAccent" numberOfLines={1} style={styles.title}>
            {conversation && getConversationTitle(conversation)}
          </Text>
          <Text variant="small" color="onAccent" numberOfLines={1} style={styles.status}>
            {status}
          </Text>
          <Text variant="smallStrong" color="onAccent">
            Return to call
          </Text>
        </Touchable>
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  // Each screen pads for the status bar itself. The negative margin slides that padding under this bar.
  bar: {
    zIndex: 1,
    paddingTop: runtime.insets.top,
    marginBottom: -runtime.insets.top,
    backgroundColor: theme.colors.accent,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.gutter,
  },
  title: { maxWidth: '30%' },
  status: { flex: 1 },
}));
