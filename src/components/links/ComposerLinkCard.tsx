import { LINK_PREVIEW_ERRORS } from '@protocol/link-previews';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { getDisplayHost } from '@/lib/links/display-host';
import type { DraftCard } from '@/lib/links/link-preview-draft';
import { dismissDraftCard, getLinkPreviewDraft, useDraftCard } from '@/state/links/composer-link-previews';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { LinkCardImage } from './LinkCardImage';
import { RelayOffer } from './RelayOffer';

const STATUS_TEXTS = {
  loading: 'Loading preview…',
  needsRelay:
    "Your browser can't read this site. Fernline's server can load the preview, and will see the address.",
  unavailable: LINK_PREVIEW_ERRORS.previewUnavailable.message,
};

function describeCard(card: DraftCard): { title: string; detail: string } {
  const host = getDisplayHost(card.url);
  if (card.status !== 'ready') return { title: host, detail: STATUS_TEXTS[card.status] };
  return { title: card.preview.title || card.preview.description || 'Image', detail: host };
}

/** The card that will go with the first link in `text`. */
export function ComposerLinkCard({
  conversationId,
  text,
}: {
  conversationId: string;
  text: string;
}): ReactNode {
  const card = useDraftCard(conversationId, text);
  if (!card) return null;
  const { title, detail } = describeCard(card);
  return (
    <View role="group" aria-label="Link preview" style={styles.row}>
      <View style={styles.card}>
        <View style={styles.summary}>
          {card.status !== 'needsRelay' && (
            <LinkCardImage
              image={card.status === 'ready' ? card.preview.image : undefined}
              style={styles.image}
            />
          )}
          <View aria-live="polite" style={styles.texts}>
            <Text variant="smallStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          </View>
        </View>
        {card.status === 'needsRelay' && (
          <RelayOffer onAccept={() => getLinkPreviewDraft(conversationId).loadThroughRelay()} />
        )}
      </View>
      <IconButton
        label="Remove link preview"
        icon={X}
        onPress={() => dismissDraftCard(conversationId)}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: SIZES.conversationGutter, paddingTop: 8 },
  card: { flex: 1, overflow: 'hidden', borderRadius: 8, backgroundColor: theme.colors.highlight },
  summary: { flexDirection: 'row', alignItems: 'center' },
  image: { width: 52, height: 52 },
  texts: { flex: 1, paddingHorizontal: 10, paddingVertical: 8 },
  removeButton: { marginTop: 4 },
}));
