import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { MAX_BAR_SCALE } from '@/constants/typography';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { TextScaleLimit } from '../primitives/TextScaleLimit';
import { navigateBack } from './navigation';
import { useLayoutMode } from './use-layout-mode';

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <TextScaleLimit value={MAX_BAR_SCALE}>
      <View style={styles.bar}>{children}</View>
    </TextScaleLimit>
  );
}

export function BackButton({ fallbackHref }: { fallbackHref: Href }): ReactNode {
  return <IconButton label="Back" icon={ArrowLeft} onPress={() => navigateBack(fallbackHref)} />;
}

export interface HeaderProps {
  title: string;
  /** Where Back leads when there is no history. Omit it on a tab's own screen. */
  backHref?: Href;
  actions?: ReactNode;
}

export function Header({ title, backHref, actions }: HeaderProps): ReactNode {
  const { hasSidebar } = useLayoutMode();
  // With a sidebar, the wordmark is there.
  const isWordmark = !backHref && !hasSidebar;
  return (
    <HeaderBar>
      {backHref && <BackButton fallbackHref={backHref} />}
      <Text
        headingLevel={1}
        variant={isWordmark ? 'wordmark' : 'title'}
        color={isWordmark ? 'accentText' : 'text'}
        numberOfLines={1}
        style={[styles.title, !backHref && styles.titleAtGutter]}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: SIZES.header, paddingHorizontal: 8 },
  title: { flex: 1, textAlign: 'left' },
  titleAtGutter: { marginLeft: 12 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: 12 },
});
