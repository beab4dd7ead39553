import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { PinnedContent } from './font-scale-limit';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { ScreenContainer } from './screen-container';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useOverflowDivider } from './use-overflow-divider';

/** Room below a focused field for its error message or its button. */
export const FOCUSED_FIELD_MARGIN = 96;

const SIDE_FOOTER_STYLE = { width: '45%', alignSelf: 'flex-end' } as const;

export interface ScreenProps extends ScreenHeaderProps {
  /** Spans the full width, above the header. */
  banner?: ReactNode;
  /** Stays at the bottom and above the keyboard. Holds the main action. */
  footer?: ReactNode;
  /** A phone in landscape has the footer beside the content, unless it is only one row high. */
  isFooterOneRow?: boolean;
  /** `scroll`: a padded, centred column. `fill`: the children fill the space and scroll themselves. */
  layout?: 'scroll' | 'fill';
  /** The tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

export function Screen({
  banner,
  footer,
  isFooterOneRow = false,
  layout = 'scroll',
  isAboveTabBar = false,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const dividerProps = useOverflowDivider();
  const hasSideFooter = useWindowLayout().isLandscapePhone && !isFooterOneRow;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  const paddingHorizontal = Math.max(insets.left, insets.right);

  return (
    <ScreenContainer style={{ paddingTop: insets.top, paddingBottom, paddingHorizontal }}>
      <PinnedContent>
        {banner}
        {header.title || header.onBack || header.headerAction ? <ScreenHeader {...header} /> : null}
      </PinnedContent>
      <View className={`flex-1 ${hasSideFooter ? 'flex-row' : ''}`}>
        {layout === 'scroll' ? (
          <KeyboardAwareScrollView
            // Focusable, so that a keyboard can scroll a screen that holds only text.
            tabIndex={0}
            bottomOffset={(hasSideFooter ? 0 : footerHeight) + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            {...(footer ? dividerProps : null)}
          >
            <View className="w-full max-w-column grow gap-3 self-center px-4 pb-4 pt-1">
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: paddingBottom }}
            style={hasSideFooter ? SIDE_FOOTER_STYLE : null}
          >
            <View
              className="w-full max-w-column gap-2 self-center bg-page px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <PinnedContent>{footer}</PinnedContent>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ScreenContainer>
  );
}
