import { useValue } from '@legendapp/state/react';
import { CALL_LIMITS } from '@protocol/calls';
import type { Conversation } from '@protocol/conversations';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/layout/ListRow';
import { Button } from '@/components/primitives/Button';
import { TextScaleLimit } from '@/components/primitives/TextScaleLimit';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { call$, getCallManager, ongoingCalls$ } from '@/state/calls/call-store';
import { getClient } from '@/state/session/session-state';
import { placeCall } from './call-flows';
import { CALL_MEDIA_ICONS } from './CallButtons';

/** Shows in a group whose call is going on without this device. */
export function JoinCallBar({ conversation }: { conversation: Conversation }): ReactNode {
  const { id } = conversation;
  const isGroupMember = conversation.kind === 'group' && conversation.isMember;
  const call = useValue(() => ongoingCalls$.get().find(({ conversationId }) => conversationId === id));
  const isInCall = useValue(() => call$.get()?.conversationId === id);
  useEffect(() => {
    // The call may have started before the user joined the group.
    if (isGroupMember) getClient().runInBackground(getCallManager().directory.refreshCalls());
  }, [id, isGroupMember]);
  if (!isGroupMember || !call || isInCall) return null;

  return (
    <View style={styles.bar}>
      <TextScaleLimit value={MAX_BAR_SCALE}>
        <ListRow
          icon={CALL_MEDIA_ICONS[call.media]}
          title="Call in progress"
          subtitle={`${call.participants.length} of ${CALL_LIMITS.participants} people`}
          actions={<Button label="Join call" onPress={() => placeCall(id, call.media)} />}
        />
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ bar: { backgroundColor: theme.colors.highlight } }));
