import { createModal } from '@gluestack-ui/core/modal/creator';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { KeyboardInsetView } from './keyboard';
import type { SheetModalProps } from './sheet-modal-props';

export { OverlayProvider } from '@gluestack-ui/core/overlay/creator';

const Modal = createModal({
  Root: KeyboardInsetView,
  Backdrop: Pressable,
  Content: View,
  Header: View,
  Body: View,
  Footer: View,
  CloseButton: Pressable,
});

/** Shows `children` at the bottom of the window, above a scrim. */
export function SheetModal({
  role,
  label,
  topOffset,
  onClose,
  children,
}: SheetModalProps): ReactElement {
  const { colors, direction } = useTheme();
  return (
    <Modal
      isOpen
      onClose={onClose}
      // Only a native modal hides the screen behind it from TalkBack and VoiceOver.
      useRNModal
      // iOS refuses to present the next sheet, or the composer, while a modal is fading out.
      animationPreset="none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: topOffset, direction }}
    >
      <Modal.Backdrop
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Modal.Content role={role} aria-label={label} style={{ flexShrink: 1 }}>
        {children}
      </Modal.Content>
    </Modal>
  );
}
