import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './modal-layer-props';

/** react-native-web's modal traps focus, and returns it on closing. */
export function ModalLayer({ label, children, onRequestClose }: ModalLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
