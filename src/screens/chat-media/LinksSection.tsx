import LinkGlyph from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { createLinkProps } from '@/components/links/open-link';
import { AttachmentImage } from '@/components/media/AttachmentImage';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { SIZES } from '@/constants/layout';
import { listSharedLinks, type SharedLink } from '@/lib/attachments/shared-items';
import { getDisplayHost } from '@/lib/links/display-host';
import { SharedItemList } from './SharedItemList';
import { SHARED_ITEM_ROW_HEIGHT, SharedItemRow } from './SharedItemRow';

const SOURCE = { requiresBlobs: false, listItems: listSharedLinks };
const EMPTY_STATE = {
  icon: LinkGlyph,
  title: 'No links yet',
  description: 'Links sent in this chat appear here.',
};

function LinkSummary({ link: { url, label, title, image } }: { link: SharedLink }): ReactNode {
  return (
    <Touchable {...createLinkProps(url)} feedback="fade" style={styles.link}>
      <View aria-hidden style={styles.image}>
        {image ? (
          <AttachmentImage attachment={{ ...image, kind: 'photo', fileName: '' }} />
        ) : (
          <Icon glyph={LinkGlyph} color="accentText" />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="smallStrong" numberOfLines={2}>
          {title || label}
        </Text>
        <Text variant="caption" color="link">
          {getDisplayHost(url)}
        </Text>
      </View>
    </Touchable>
  );
}

export function LinksSection({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <SharedItemList
      conversationId={conversationId}
      source={SOURCE}
      emptyState={EMPTY_STATE}
      estimatedRowHeight={SHARED_ITEM_ROW_HEIGHT}
      renderItem={(link) => (
        <SharedItemRow key={link.key} message={link.message}>
          <LinkSummary link={link} />
        </SharedItemRow>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  link: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  image: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SIZES.popupRadius,
    backgroundColor: theme.colors.highlight,
  },
  texts: { flex: 1, gap: 2 },
}));
