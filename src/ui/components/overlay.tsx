import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A transparent layer over the whole window. It traps focus, and closes on Escape or Android's Back. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
