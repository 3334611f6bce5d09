import { useValue } from '@legendapp/state/react';
import { createRef, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { addHistoryNavigationListener } from '@/platform/history-navigation';
import { dismissAllPopups, openPopups$ } from '@/state/popups';
import { DismissHandlerContext } from './dismiss-handler';
import { ModalLayer } from './ModalLayer';
import { ToastHost } from './ToastHost';

const dismissHandlerRef = createRef<() => void>();

// Outside the component: a closure would keep the last pop-up's content, such as a vault photo, in memory.
function dismissTopPopup(): void {
  const dismiss = dismissHandlerRef.current ?? openPopups$.peek().at(-1)?.dismiss;
  dismiss?.();
}

/** Draws pop-ups and toasts above `children`. Of several open pop-ups, only the top one shows. */
export function PopupHost({ children }: { children: ReactNode }): ReactNode {
  const popups = useValue(openPopups$);
  const topPopup = popups.at(-1);
  useEffect(() => addHistoryNavigationListener(dismissAllPopups), []);

  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={topPopup ? 'no-hide-descendants' : 'auto'}
        style={styles.visibleLayer}
      >
        {children}
      </View>
      {topPopup ? (
        <ModalLayer label={topPopup.label} onRequestClose={dismissTopPopup}>
          {popups.map(({ id, element }) => (
            <View key={id} style={id === topPopup.id ? styles.visibleLayer : styles.hiddenLayer}>
              <DismissHandlerContext value={id === topPopup.id ? dismissHandlerRef : null}>
                {element}
              </DismissHandlerContext>
            </View>
          ))}
          <ToastHost />
        </ModalLayer>
      ) : (
        <ToastHost />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visibleLayer: { flex: 1 },
  hiddenLayer: { display: 'none' },
});
