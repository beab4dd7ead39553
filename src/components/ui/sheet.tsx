import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { SheetModal } from './sheet-modal';
import { Text } from './text';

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
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) return null;

  return (
    <SheetModal role={role} label={title} topOffset={insets.top + 24} onClose={onClose}>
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
    </SheetModal>
  );
}
