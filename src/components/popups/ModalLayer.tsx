import { useEffect, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ModalLayerProps } from './modal-layer-props';

/** Not a native modal: iOS drops a picker or share sheet that is presented while one is being dismissed. */
export function ModalLayer({ label, children, onRequestClose }: ModalLayerProps): ReactNode {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return (
    <View
      role="dialog"
      // A View ignores `aria-modal`, which would leave the screen beneath reachable with VoiceOver.
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onRequestClose}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } });
