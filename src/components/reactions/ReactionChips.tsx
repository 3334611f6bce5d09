import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { groupReactions } from '@/lib/reactions/reactions';
import type { Message } from '@/lib/storage/stored-message';
import { getClient } from '@/state/session/session-state';
import { getPressAnchor } from '../popups/menu-trigger';
import { Touchable } from '../primitives/Touchable';
import { ReactionChip } from './ReactionChip';
import { showReactionList } from './show-reaction-list';

const MAX_CHIP_COUNT = 3;

/** Overlaps the bottom edge of the bubble above it. A press lists who reacted. */
export function ReactionChips({ message }: { message: Message }): ReactNode {
  const groups = groupReactions(message);
  if (groups.length === 0) return null;
  const overflowCount = groups.slice(MAX_CHIP_COUNT).flatMap(({ userIds }) => userIds).length;
  return (
    <Touchable
      aria-label={`Reactions: ${groups.map(({ emoji, userIds }) => `${emoji} ${userIds.length}`).join(', ')}`}
      feedback="fade"
      onPress={(event) => showReactionList(message, getPressAnchor(event))}
      style={styles.chips}
    >
      {groups.slice(0, MAX_CHIP_COUNT).map(({ emoji, userIds }) => (
        <ReactionChip
          key={emoji}
          text={`${emoji} ${userIds.length}`}
          isOwn={userIds.includes(getClient().userId)}
        />
      ))}
      {overflowCount > 0 && <ReactionChip text={`+${overflowCount}`} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the chips; the negative margins take the difference out of the layout.
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginTop: -14,
    marginBottom: -8,
    marginHorizontal: 12,
  },
});
