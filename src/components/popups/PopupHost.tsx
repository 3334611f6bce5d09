import { useValue } from '@legendapp/state/react';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { preventHistoryNavigation } from '@/platform/history-navigation';
import { dismissAllPopups, hasOpenPopups, openPopups$ } from '@/state/popups';
import { DismissHandlerContext } from './dismiss-handler';
import { ModalLayer } from './ModalLayer';
import { ToastHost } from './ToastHost';

/** Of several open pop-ups, only the top one shows. */
function PopupStack(): ReactNode {
  const popups = useValue(openPopups$);
  const dismissHandlerRef = useRef<() => void>(null);
  const topPopup = popups.at(-1);

  function dismissTopPopup(): void {
    const dismiss = dismissHandlerRef.current ?? topPopup?.dismiss;
    dismiss?.();
  }

  useEffect(() =>
    preventHistoryNavigation((isPrevented) => (isPrevented ? dismissTopPopup() : dismissAllPopups())),
  );
  if (!topPopup) return null;

  return (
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
  );
}

/** Draws pop-ups and toasts above `children`. */
export function PopupHost({ children }: { children: ReactNode }): ReactNode {
  // Only the child reads the pop-ups: this component stays mounted, and React would keep the content
  // of the last one, such as a vault photo, in memory.
  const hasPopups = useValue(hasOpenPopups);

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
