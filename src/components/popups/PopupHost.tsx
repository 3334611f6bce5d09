import { useValue } from '@legendapp/state/react';
import { useEffect, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { addHistoryNavigationListener } from '@/platform/history-navigation';
import { dismissAllPopups, openPopups$ } from '@/state/popups';
import { ToastHost } from './ToastHost';

/** All pop-ups share one modal, since iOS cannot present a modal while it dismisses another. Only the top one shows. */
export function PopupHost(): ReactNode {
  const popups = useValue(openPopups$);
  const topPopup = popups.at(-1);
  useEffect(() => addHistoryNavigationListener(dismissAllPopups), []);

  // A modal covers everything outside it, so toasts move into it while it is open.
  if (!topPopup) return <ToastHost />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topPopup.label}
      onRequestClose={topPopup.dismiss}
    >
      <GestureHandlerRootView>
        {popups.map(({ id, element }) => (
          <View
            key={id}
            onAccessibilityEscape={topPopup.dismiss}
            style={id === topPopup.id ? styles.visibleLayer : styles.hiddenLayer}
          >
            {element}
          </View>
        ))}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  visibleLayer: { flex: 1 },
  hiddenLayer: { display: 'none' },
});
