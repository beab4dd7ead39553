import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeferral } from '@/hooks/use-deferral';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { MAX_FONT_SCALE } from '@/lib/theme/font-scale';

import { FontScaleLimitContext, PinnedContent } from './font-scale-limit';
import { IconButton } from './icon-button';
import { SheetModal } from './sheet-modal';
import { Text } from './text';
import { useOverflowDivider } from './use-overflow-divider';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  role?: 'dialog' | 'alertdialog';
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Mounted only while the sheet is open. */
  children?: ReactNode;
}

function SheetPanel({ onClose, title, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dividerProps = useOverflowDivider();
  return (
    <View
      className="w-full max-w-column shrink self-center rounded-t-3xl border border-b-0 border-outline bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <PinnedContent>
        <View className="flex-row items-start gap-1 pe-2 ps-4 pt-2">
          <Text variant="heading" headingLevel={2} className="flex-1 pb-1 pt-3">
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} color="muted" onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...dividerProps}>
          <FontScaleLimitContext value={MAX_FONT_SCALE}>
            <View className={`gap-3 px-4 pt-1 ${footer ? 'pb-3' : 'pb-5'}`}>{children}</View>
          </FontScaleLimitContext>
        </ScrollView>
        {footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
      </PinnedContent>
    </View>
  );
}

/** The app's one overlay. It hides when another screen opens, so it never covers a request. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose, title, role = 'dialog' } = props;
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsScreenFocused();
  const isVisible = isOpen && isScreenFocused;
  useDeferral('composer', isVisible);
  if (!isVisible) return null;

  return (
    <SheetModal role={role} label={title} topOffset={insets.top + 24} onClose={onClose}>
      <SheetPanel {...props} />
    </SheetModal>
  );
}
