import { useEffect, useRef, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { addCancelKeyListener } from '@/platform/input-devices';
import type { ModalLayerProps } from './modal-layer-props';

/** react-native-web's modal traps focus, and returns it on closing. */
export function ModalLayer({ label, children, onRequestClose }: ModalLayerProps): ReactNode {
  // The modal closes when Esc is released, which must not apply to a press that opened it.
  const hasSeenKeyDown = useRef(false);
  useEffect(
    () =>
      addCancelKeyListener(() => {
        hasSeenKeyDown.current = true;
        return false;
      }),
    [],
  );

  return (
    <Modal transparent aria-label={label} onRequestClose={() => hasSeenKeyDown.current && onRequestClose()}>
      {children}
    </Modal>
  );
}
