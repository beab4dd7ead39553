import { createModal } from '@gluestack-ui/core/modal/creator';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { KeyboardInsetView } from './keyboard';
import { Text } from './text';

const Modal = createModal({
  Root: KeyboardInsetView,
  Backdrop: Pressable,
  Content: View,
  Header: View,
  Body: View,
  Footer: View,
  CloseButton: Pressable,
});

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  role?: 'dialog' | 'alertdialog';
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Mounted only while the sheet is open, and outside the navigator. */
  children?: ReactNode;
}

/** The app's one overlay. It hides when another screen opens, so it never covers a request. */
export function Sheet({
  isOpen,
  onClose,
  title,
  role = 'dialog',
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) return null;

  return (
    <Modal
      isOpen
      onClose={onClose}
      // Only a native modal hides the screen behind it from TalkBack and VoiceOver.
      useRNModal={Platform.OS !== 'web'}
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
    >
      <Modal.Backdrop
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Modal.Content role={role} aria-label={title} style={{ flexShrink: 1, outlineWidth: 0 }}>
        <View
          className="w-full max-w-column shrink self-center rounded-t-3xl border border-b-0 border-outline bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 pe-2 ps-4 pt-3">
            <Text variant="heading" headingLevel={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} color="muted" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
          </ScrollView>
          {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
        </View>
      </Modal.Content>
    </Modal>
  );
}
