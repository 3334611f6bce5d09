import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Backdrop } from './Backdrop';

const ANIMATION = { duration: 180 };

// The library's own handle and background announce themselves as sliders.
function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

export function Sheet({ children, onDismiss }: { children: ReactNode; onDismiss(): void }): ReactNode {
  const { rt } = useUnistyles();
  return (
    <View style={styles.viewport}>
      <Backdrop onPress={onDismiss} />
      <BottomSheet
        enablePanDownToClose
        enableOverDrag={false}
        topInset={rt.insets.top + SIZES.header}
        animationConfigs={ANIMATION}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={onDismiss}
      >
        <BottomSheetScrollView bounces={false} keyboardShouldPersistTaps="handled">
          <View style={styles.content}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  viewport: { flex: 1, _web: { _classNames: 'sheet-viewport' } },
  handle: {
    alignItems: 'center',
    paddingVertical: 10,
    marginBottom: -1,
    borderTopLeftRadius: SIZES.popupRadius,
    borderTopRightRadius: SIZES.popupRadius,
    backgroundColor: theme.colors.popup,
  },
  handleIndicator: { width: 36, height: 4, borderRadius: 2, backgroundColor: theme.colors.secondaryText },
  content: { paddingBottom: runtime.insets.bottom + 12, backgroundColor: theme.colors.popup },
}));
