import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { BrandHeader } from '@/components/brand/brand-header';
import { ResponderCard } from '@/components/responder/responder-card';
import { TabScreen } from '@/components/shell/tab-screen';
import { ModeSwitch } from '@/components/test-mode/mode-switch';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { EmergencyButton } from './emergency-button';
import { HomeLinks } from './home-links';
import { HomeNotice } from './home-notice';

const BUTTON_MIN_SIZE = 208;
const BUTTON_MAX_SIZES = { phone: 320, tablet: 440 };
const BUTTON_MARGIN = 8;
/** The share of the window's height that the button keeps, however much text stands below it. */
const BUTTON_HEIGHT_RATIO = 0.34;

export function HomeScreen(): ReactElement {
  const { height } = useWindowDimensions();
  const { isLandscapePhone, isTall } = useWindowLayout();
  const maxSize = BUTTON_MAX_SIZES[isTall ? 'tablet' : 'phone'];
  const reservedSize = Math.min(Math.max(BUTTON_HEIGHT_RATIO * height, BUTTON_MIN_SIZE), maxSize);
  const [buttonSize, setButtonSize] = useState(reservedSize);
  useFixOnFocus();

  function fitButton({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const availableSize = Math.min(layout.width, layout.height) - 2 * BUTTON_MARGIN;
    // A hidden screen reports a size of 0.
    if (availableSize > 0) setButtonSize(Math.min(availableSize, maxSize));
  }

  const header = (
    <View className="pt-1">
      <BrandHeader>
        <ModeSwitch />
      </BrandHeader>
    </View>
  );

  // The button stays outside the scroll view, which would take over a finger that drifts.
  return (
    <TabScreen layout="fill">
      <View
        className={`flex-1 ${isLandscapePhone ? 'flex-row' : 'w-full max-w-column self-center'}`}
      >
        {isLandscapePhone ? null : header}
        <View
          className="shrink-0 grow items-center justify-center"
          style={{ flexBasis: reservedSize + 2 * BUTTON_MARGIN }}
          onLayout={fitButton}
        >
          <EmergencyButton size={buttonSize} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ flexGrow: 0, flexShrink: 1, width: isLandscapePhone ? '56%' : '100%' }}
        >
          {isLandscapePhone ? header : null}
          <View className="gap-2 px-4 py-1">
            <HomeNotice />
            <ResponderCard />
            <HomeLinks />
          </View>
        </ScrollView>
      </View>
    </TabScreen>
  );
}
