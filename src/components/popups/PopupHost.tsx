import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { openPopups$ } from '@/state/popups';

/** All pop-ups share one modal, since iOS cannot present a modal while it dismisses another. Only the top one shows. */
export function PopupHost(): ReactNode {
  const popups = useValue(openPopups$);
  const topPopup = popups.at(-1);
  if (!topPopup) return null;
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
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  visibleLayer: { flex: 1 },
  hiddenLayer: { display: 'none' },
});
