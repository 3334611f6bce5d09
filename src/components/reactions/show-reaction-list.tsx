import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { getReactionOfUser, groupReactions, setReaction } from '@/lib/reactions/reactions';
import type { Message } from '@/lib/storage/stored-message';
import { showPopup } from '@/state/popups';
import { useProfile } from '@/state/profiles';
import { getClient } from '@/state/session/session-state';
import { showErrorToast } from '@/state/toast';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Avatar } from '../people/Avatar';
import { navigateToProfile } from '../people/profile-navigation';
import type { Anchor } from '../popups/menu-trigger';
import { Popover } from '../popups/Popover';
import { Text } from '../primitives/Text';
import { EmojiGlyph } from './EmojiButton';

function ReactionRow({
  userId,
  emoji,
  ...rowProps
}: { userId: string; emoji: string } & Partial<ListRowProps>): ReactNode {
  const profile = useProfile(userId);
  const name = profile?.displayName ?? 'Someone';
  return (
    <ListRow
      title={name}
      leading={<Avatar id={userId} name={name} image={profile?.avatar ?? null} shape="circle" size={36} />}
      trailing={<EmojiGlyph emoji={emoji} />}
      {...rowProps}
    />
  );
}

/** Lists who reacted with what. A row opens that profile, except the user's own, which withdraws the reaction. */
export async function showReactionList(message: Message, anchor: Anchor): Promise<void> {
  const client = getClient();
  const ownEmoji = getReactionOfUser(message, client.userId);
  const otherReactions = groupReactions(message)
    .flatMap(({ emoji, userIds }) => userIds.map((userId) => ({ userId, emoji })))
    .filter(({ userId }) => userId !== client.userId);

  const selectedUserId = await showPopup<string>('Reactions', (close) => (
    <Popover anchor={anchor} onDismiss={() => close(null)}>
      <Text headingLevel={2} variant="section" color="accentText" style={styles.heading}>
        Reactions
      </Text>
      {ownEmoji !== null && (
        <ReactionRow
          userId={client.userId}
          emoji={ownEmoji}
          title="You"
          subtitle="Remove my reaction"
          onPress={() => close(client.userId)}
        />
      )}
      {otherReactions.map((reaction) => (
        <ReactionRow key={reaction.userId} {...reaction} onPress={() => close(reaction.userId)} />
      ))}
    </Popover>
  ));
  if (selectedUserId === client.userId) await setReaction(client, message.id, null).catch(showErrorToast);
  else if (selectedUserId !== null) navigateToProfile(selectedUserId);
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SIZES.gutter, paddingVertical: 8 } });
