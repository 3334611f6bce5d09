import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Header, type HeaderProps } from './Header';
import { PageMarginContext } from './page-margin';
import { usePageTitle } from './use-page-title';

export interface ScreenProps extends HeaderProps {
  /** Replaces the standard header. Null shows none. */
  header?: ReactNode;
  /** Lifts the width limit of forms and lists. */
  isFullWidth?: boolean;
  /** Defaults to true above the tabs, where no tab bar covers the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** The frame of every screen: page title, safe areas, header and width. */
export function Screen({
  header,
  isFullWidth = false,
  hasBottomInset,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  usePageTitle(headerProps.title);
  const [pageMargin, setPageMargin] = useState(0);

  function updatePageMargin({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setPageMargin(isFullWidth ? 0 : Math.max(0, Math.floor((layout.width - SIZES.contentMaxWidth) / 2)));
  }

  return (
    <View
      onLayout={updatePageMargin}
      style={[styles.page, (hasBottomInset ?? headerProps.backHref !== undefined) && styles.bottomInset]}
    >
      <View style={[styles.column, !isFullWidth && styles.limitedWidth]}>
        {header === undefined ? <Header {...headerProps} /> : header}
        <PageMarginContext value={pageMargin}>{children}</PageMarginContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: { flex: 1, alignItems: 'center', paddingTop: runtime.insets.top, backgroundColor: theme.colors.page },
  bottomInset: { paddingBottom: runtime.insets.bottom },
  column: { flex: 1, width: '100%' },
  limitedWidth: { maxWidth: SIZES.contentMaxWidth },
}));
