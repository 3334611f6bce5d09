import { useValue } from '@legendapp/state/react';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { addHistoryNavigationListener } from '@/platform/history-navigation';
import { dismissAllPopups, hasOpenPopups, openPopups$ } from '@/state/popups';
import { DismissHandlerContext } from './dismiss-handler';
import { ModalLayer } from './ModalLayer';
import { ToastHost } from './ToastHost';

/** Of several open pop-ups, only the top one shows. */
function PopupStack(): ReactNode {
  const popups = useValue(openPopups$);
  const dismissHandlerRef = useRef<() => void>(null);
  const topPopup = popups.at(-1);
  if (!topPopup) return null;

  return (
    <ModalLayer
      label={topPopup.label}
      onRequestClose={() => (dismissHandlerRef.current ?? topPopup.dismiss)()}
    >
      {popups.map(({ id, element }) => (
        <View key={id} style={id === topPopup.id ? styles.visibleLayer : styles.hiddenLayer}>
          <DismissHandlerContext value={id === topPopup.id ? dismissHandlerRef : null}>
            {element}
          </DismissHandlerContext>
        </View>
      ))}
      <ToastHost />
    </ModalLayer>
  );
}

/** Draws pop-ups and toasts above `children`. */
export function PopupHost({ children }: { children: ReactNode }): ReactNode {
  // Only the child reads the pop-ups: this component stays mounted, and React would keep the content
  // of the last one, such as a vault photo, in memory.
  const hasPopups = useValue(hasOpenPopups);
  useEffect(() => addHistoryNavigationListener(dismissAllPopups), []);

  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={hasPopups ? 'no-hide-descendants' : 'auto'}
        style={styles.visibleLayer}
      >
        {children}
      </View>
      {hasPopups ? <PopupStack /> : <ToastHost />}
    </>
  );
}

const styles = StyleSheet.create({
  visibleLayer: { flex: 1 },
  hiddenLayer: { display: 'none' },
});
