import { getInviteLinkEndpoint, requestToJoinEndpoint } from '@protocol/group-invitations';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AsyncButton } from '@/components/primitives/AsyncButton';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { callEndpointOrToast } from '@/state/queries/writes';
import { GroupPreview } from './GroupPreview';

function JoinRequestControl({ code, isRequested }: { code: string; isRequested: boolean }): ReactNode {
  return (
    <>
      {isRequested ? (
        <Text variant="bodyStrong" color="accentText" isCentered>
          Request sent
        </Text>
      ) : (
        <AsyncButton
          label="Ask to join"
          onPress={() => callEndpointOrToast(requestToJoinEndpoint, { code })}
        />
      )}
      <Text role="status" variant="small" color="secondaryText" isCentered>
        {isRequested
          ? 'The group will appear in your chats once an admin approves.'
          : 'An admin approves each request.'}
      </Text>
      {isRequested && <Button label="Go to Chats" onPress={() => router.dismissTo('/')} variant="leaf" />}
    </>
  );
}

export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useEndpointQuery(getInviteLinkEndpoint, { code });
  return (
    <ScrollScreen title="Group invite" backHref="/groups">
      <GroupPreview
        query={query}
        renderJoinControl={({ viewerStatus }) => (
          <JoinRequestControl code={code} isRequested={viewerStatus === 'requested'} />
        )}
      />
    </ScrollScreen>
  );
}
