// React Native's own modal, because gluestack's cannot be given `supportedOrientations`.
import { type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { KeyboardInsetView } from './keyboard';
import type { SheetModalProps } from './sheet-modal-props';

/** Shows `children` at the bottom of the window, above a scrim. */
export function SheetModal({
  role,
  label,
  topOffset,
  onClose,
  children,
}: SheetModalProps): ReactElement {
  const { colors, direction } = useTheme();
  // A field of the screen behind the sheet may still have the focus.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      // iOS refuses to present the next sheet, or the composer, while a modal is fading out.
      animationType="none"
      // By default, an iPhone in landscape rotates to portrait for a modal.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardInsetView
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: topOffset, direction }}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          aria-modal
          role={role}
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={{ flexShrink: 1 }}
        >
          {children}
        </View>
      </KeyboardInsetView>
    </Modal>
  );
}
