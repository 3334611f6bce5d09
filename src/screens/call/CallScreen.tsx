import { useValue } from '@legendapp/state/react';
import type { Conversation } from '@protocol/conversations';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { HeaderBar } from '@/components/layout/Header';
import { navigateBack } from '@/components/layout/navigation';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { usePageTitle } from '@/components/layout/use-page-title';
import { Icon } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { TextScaleLimit } from '@/components/primitives/TextScaleLimit';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import type { CallState } from '@/lib/calls/call-state';
import { call$ } from '@/state/calls/call-store';
import { useConversation } from '@/state/chats';
import { CallControls } from './CallControls';
import { CallSummary, CallTitle } from './CallSummary';
import { ParticipantGrid } from './ParticipantGrid';
import { SelfView } from './SelfView';

function EncryptionLabel(): ReactNode {
  return (
    <View style={styles.encryptionLabel}>
      <Icon glyph={Lock} size={14} color="white" />
      <Text variant="caption" color="white">
        End-to-end encrypted
      </Text>
    </View>
  );
}

function CallView({ call, conversation }: { call: CallState; conversation: Conversation }): ReactNode {
  const hasGrid = call.peers.some(({ video }) => video !== null || conversation.kind === 'group');
  return (
    <>
      <HeaderBar>
        <IconButton
          label="Back"
          icon={ArrowLeft}
          color="white"
          feedback="fade"
          onPress={() => navigateBack('/')}
        />
        <View style={styles.headerContent}>
          {hasGrid ? <CallTitle call={call} conversation={conversation} isCompact /> : <EncryptionLabel />}
        </View>
      </HeaderBar>
      <View style={styles.stage}>
        {hasGrid ? (
          <ParticipantGrid peers={call.peers} />
        ) : (
          <TextScaleLimit value={MAX_COMPACT_SCALE}>
            <CallSummary call={call} conversation={conversation} />
          </TextScaleLimit>
        )}
        <SelfView local={call.local} isOverlay={hasGrid} />
      </View>
      <CallControls call={call} />
    </>
  );
}

export function CallScreen(): ReactNode {
  const call = useValue(call$);
  const conversation = useConversation(call?.conversationId ?? '');
  const isFocused = useIsFocused();
  const { hasSidebar } = useLayoutMode();
  const hasCall = call !== null;
  usePageTitle(call?.phase === 'incoming' ? 'Incoming call' : 'Call');
  useEffect(() => {
    if (isFocused && !hasCall) navigateBack('/calls');
  }, [isFocused, hasCall]);

  return (
    <View style={styles.page}>
      {isFocused && !hasSidebar && <StatusBar style="light" />}
      {call && conversation && <CallView call={call} conversation={conversation} />}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.onAccent,
  },
  headerContent: { flex: 1, marginRight: SIZES.touchTarget },
  encryptionLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  stage: { flex: 1, marginHorizontal: 8 },
}));
