import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { getTextScale } from '@/platform/text-scale';
import { useLayoutMode } from '../layout/use-layout-mode';
import { Backdrop } from './Backdrop';
import type { Anchor } from './menu-trigger';
import { Sheet } from './Sheet';

const SCREEN_MARGIN = 8;
const DEFAULT_WIDTH = 280;

interface PopoverProps {
  anchor: Anchor;
  width?: number;
  children: ReactNode;
  onDismiss(): void;
}

function AnchoredCard({
  anchor,
  width: baseWidth = DEFAULT_WIDTH,
  children,
  onDismiss,
}: PopoverProps): ReactNode {
  const width = baseWidth * Math.min(getTextScale(), MAX_COMPACT_SCALE);
  const viewport = useWindowDimensions();
  const [height, setHeight] = useState<number | null>(null);
  const placement = {
    position: 'absolute',
    width,
    left: Math.min(anchor.x, viewport.width - width - SCREEN_MARGIN),
    top: Math.max(SCREEN_MARGIN, Math.min(anchor.y, viewport.height - (height ?? 0) - SCREEN_MARGIN)),
    maxHeight: viewport.height - 2 * SCREEN_MARGIN,
    opacity: height === null ? 0 : 1,
  } as const;
  return (
    <>
      <Backdrop isDimmed={false} onPress={onDismiss} />
      <View style={placement} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <View style={styles.card}>
          <ScrollView>{children}</ScrollView>
        </View>
      </View>
    </>
  );
}

/** A card at the pointer on wide screens, and a sheet on phones. */
export function Popover(props: PopoverProps): ReactNode {
  return useLayoutMode().hasSidebar ? <AnchoredCard {...props} /> : <Sheet {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexShrink: 1,
    paddingVertical: 4,
    overflow: 'hidden',
    borderRadius: SIZES.popupRadius,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.popup,
    boxShadow: '0 6px 24px rgba(0, 122, 77, 0.18)',
  },
}));
