import { listMessageReceiptsEndpoint, type MemberReceipt } from '@protocol/groups';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { ProfileRow } from '@/components/people/ProfileRow';
import { Dialog } from '@/components/popups/Dialog';
import { SIZES } from '@/constants/layout';
import type { Message } from '@/lib/storage/stored-message';
import { showPopup } from '@/state/popups';
import { getClient } from '@/state/session/session-state';

const TITLE = 'Read by';
const SECTIONS: { state: MemberReceipt['state']; label: string }[] = [
  { state: 'read', label: 'Read' },
  { state: 'delivered', label: 'Delivered' },
  { state: 'sent', label: 'Not delivered yet' },
];

function ReceiptSections({
  receipts,
  onSelect,
}: {
  receipts: MemberReceipt[];
  onSelect(userId: string): void;
}): ReactNode {
  return SECTIONS.map(({ state, label }) => {
    const profiles = receipts.filter((receipt) => receipt.state === state).map(({ profile }) => profile);
    if (profiles.length === 0) return null;
    return (
      <Fragment key={state}>
        <SectionHeading>{`${label} · ${profiles.length}`}</SectionHeading>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} onPress={() => onSelect(profile.id)} />
        ))}
      </Fragment>
    );
  });
}

export async function showReadReceipts({ id, conversationId }: Message): Promise<void> {
  const receipts = await getClient().rest.callEndpoint(listMessageReceiptsEndpoint, {
    groupId: conversationId,
    messageId: id,
  });
  const selectedUserId = await showPopup<string>(TITLE, (close) => (
    <Dialog
      title={TITLE}
      message={receipts.length === 0 ? 'Nobody in the group now was here when you sent this.' : undefined}
      dismissLabel="Close"
      onDismiss={() => close(null)}
    >
      <View style={styles.list}>
        <ReceiptSections receipts={receipts} onSelect={close} />
      </View>
    </Dialog>
  ));
  if (selectedUserId) navigateToProfile(selectedUserId);
}

// The rows bring their own gutter and heading space.
const styles = StyleSheet.create({ list: { marginHorizontal: -SIZES.gutter, marginTop: -20 } });
