import type { ImagePointer, MessageContent } from '@protocol/message-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { getDisplayHost } from '@/lib/links/display-host';
import type { MenuTriggerProps } from '../popups/menu-trigger';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { LinkCardImage } from './LinkCardImage';
import { createLinkProps } from './open-link';

export const LINK_CARD_WIDTH = 300;
const MIN_BANNER_ASPECT_RATIO = 1.25;
/** The shape that Open Graph images are made for. */
const BANNER_ASPECT_RATIO = 1.91;

interface LinkCardProps {
  content: MessageContent;
  isOutgoing: boolean;
  menuTriggerProps?: MenuTriggerProps;
}

/** A small, square or tall image would be blurred or cropped as a banner, so it goes beside the text. */
function isBannerImage({ width, height }: ImagePointer): boolean {
  return width >= LINK_CARD_WIDTH && width / height >= MIN_BANNER_ASPECT_RATIO;
}

export function LinkCard({
  content: { linkPreview },
  isOutgoing,
  menuTriggerProps,
}: LinkCardProps): ReactNode {
  const host = linkPreview ? getDisplayHost(linkPreview.url) : '';
  if (!linkPreview || host === '') return null;
  const { url, title, description, image } = linkPreview;
  const hasBanner = image !== undefined && isBannerImage(image);
  const textColor = isOutgoing ? 'onOutgoingBubble' : 'text';
  return (
    <Touchable
      {...createLinkProps(url)}
      {...menuTriggerProps}
      feedback="fade"
      style={[styles.card, isOutgoing && styles.outgoingCard]}
    >
      {hasBanner && <LinkCardImage image={image} style={styles.banner} />}
      <View style={styles.details}>
        <View style={styles.texts}>
          {title !== '' && (
            <Text variant="smallStrong" color={textColor} numberOfLines={2}>
              {title}
            </Text>
          )}
          {description !== '' && (
            <Text variant="caption" color={textColor} numberOfLines={2}>
              {description}
            </Text>
          )}
          {/* Never shortened: the end of a host name is what identifies the site. */}
          <Text variant="caption" color={textColor} style={styles.host}>
            {host}
          </Text>
        </View>
        {image && !hasBanner && <LinkCardImage image={image} style={styles.thumbnail} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    width: LINK_CARD_WIDTH,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: 8,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: theme.colors.incomingInset,
  },
  outgoingCard: { backgroundColor: theme.colors.outgoingInset },
  banner: { width: '100%', aspectRatio: BANNER_ASPECT_RATIO },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 2 },
  host: { opacity: 0.85 },
  thumbnail: { width: 64, height: 64, borderRadius: 8 },
}));
