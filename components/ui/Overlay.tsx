import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  title: string;
  /** Android's back button, a browser's Escape, or VoiceOver's. */
  onClose(): void;
  children: ReactNode;
}

export const Overlay = ({ title, onClose, children }: OverlayProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
