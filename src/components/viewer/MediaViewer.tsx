import { StatusBar } from 'expo-status-bar';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { canShareFile } from '@/platform/files/export-file';
import { showErrorToast } from '@/state/toast';
import { HeaderBar } from '../layout/Header';
import { saveAttachment, shareAttachment } from '../media/export-flows';
import type { MenuAction } from '../popups/show-menu';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MeasuredView } from '../layout/MeasuredView';
import type { ViewerItem } from './viewer-item';
import { ViewerPager } from './ViewerPager';

interface MediaViewerProps<Item> {
  items: Item[];
  /** One of `items`. */
  current: Item;
  title: string;
  subtitle?: string;
  /** For the current item, after Save and Share. */
  actions: MenuAction[];
  onSelect(item: Item): void;
  onClose(): void;
}

/** The full-screen viewer. It is black in both themes. */
export function MediaViewer<Item extends ViewerItem>({
  items,
  current,
  title,
  subtitle,
  actions,
  onSelect,
  onClose,
}: MediaViewerProps<Item>): ReactNode {
  // Only the video that was tapped plays by itself; one reached by swiping waits for a tap.
  const [startsPlaying, setStartsPlaying] = useState(true);
  const { attachment } = current;
  const index = items.indexOf(current);
  const allActions: MenuAction[] = [
    { label: 'Save', icon: Download, onSelect: () => saveAttachment(attachment) },
    ...(canShareFile(attachment)
      ? [{ label: 'Share', icon: Share, onSelect: () => shareAttachment(attachment) }]
      : []),
    ...actions,
  ];

  async function runAction(action: MenuAction): Promise<void> {
    setStartsPlaying(false);
    await action.onSelect();
  }

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <HeaderBar>
        <IconButton label="Close" icon={X} color="white" feedback="fade" onPress={() => onClose()} />
        <View aria-live="polite" style={styles.titles}>
          <Text variant="bodyStrong" color="white" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="mediaBackdrop" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </HeaderBar>
      <MeasuredView>
        {(size) => (
          <ViewerPager
            pages={[items[index - 1], current, items[index + 1]]}
            size={size}
            startsPlaying={startsPlaying}
            onSelect={(item) => {
              setStartsPlaying(false);
              onSelect(item);
            }}
            onDismiss={onClose}
          />
        )}
      </MeasuredView>
      <View style={styles.actions}>
        {allActions.map((action) => (
          <Touchable
            key={action.label}
            feedback="fade"
            onPress={() => runAction(action).catch(showErrorToast)}
            style={styles.action}
          >
            <Icon glyph={action.icon} color="white" />
            <Text variant="tabLabel" color="white" isCentered maxScale={MAX_BAR_SCALE}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  viewer: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingRight: runtime.insets.right,
    paddingBottom: runtime.insets.bottom,
    paddingLeft: runtime.insets.left,
    backgroundColor: theme.colors.black,
  },
  titles: { flex: 1 },
  title: { textAlign: 'left' },
  actions: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  action: { flex: 1, maxWidth: 104, alignItems: 'center', gap: 4, paddingVertical: 8 },
}));
