import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Wordmark } from '@/components/brand/wordmark';
import { ResponderCard } from '@/components/responder/responder-card';
import { TabScreen } from '@/components/shell/tab-screen';
import { ModeSwitch } from '@/components/test-mode/mode-switch';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';

import { EmergencyButton } from './emergency-button';
import { HomeLinks } from './home-links';
import { HomeNotice } from './home-notice';

const BUTTON_MIN_SIZE = 208;
const BUTTON_MAX_SIZE = 320;
const BUTTON_MARGIN = 8;

export function HomeScreen(): ReactElement {
  const [buttonSize, setButtonSize] = useState(BUTTON_MIN_SIZE);
  useFixOnFocus();

  function fitButton({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const availableSize = Math.min(layout.width, layout.height) - 2 * BUTTON_MARGIN;
    // A hidden screen reports a size of 0.
    if (availableSize > 0) setButtonSize(Math.min(availableSize, BUTTON_MAX_SIZE));
  }

  // The button stays outside the scroll view, which would take over a finger that drifts.
  return (
    <TabScreen layout="fill">
      <View className="w-full max-w-column flex-1 self-center">
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pt-2">
          <Wordmark />
          <ModeSwitch />
        </View>
        <View
          className="shrink-0 grow items-center justify-center"
          style={{ height: BUTTON_MIN_SIZE + 2 * BUTTON_MARGIN }}
          onLayout={fitButton}
        >
          <EmergencyButton size={buttonSize} />
        </View>
        <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0, flexShrink: 1 }}>
          <View className="gap-2 px-4 pb-1">
            <HomeNotice />
            <ResponderCard />
            <HomeLinks />
          </View>
        </ScrollView>
      </View>
    </TabScreen>
  );
}
