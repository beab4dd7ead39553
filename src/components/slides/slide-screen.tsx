import { Stack } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { useOverflowDivider } from '@/components/ui/use-overflow-divider';

import { type Slide, SlideContent } from './slide-content';
import { StepDots } from './step-dots';
import { SwipeArea } from './swipe-area';

interface SlideScreenProps extends Pick<
  ScreenProps,
  'title' | 'onBack' | 'headerAction' | 'banner'
> {
  slides: Slide[];
  /** Replaces Next on the last slide. */
  finishAction: { label: string; onPress: () => void };
  /** Stands below the main button on every slide. */
  secondaryActions?: ReactNode;
}

/** A screen that shows `slides` one at a time. */
export function SlideScreen({
  slides,
  finishAction,
  secondaryActions,
  ...screen
}: SlideScreenProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const dividerProps = useOverflowDivider();
  const [index, setIndex] = useState(0);
  const lastIndex = slides.length - 1;
  const slide = slides[index];

  const changeStep = useCallback(
    (offset: 1 | -1) => {
      setIndex((currentIndex) => Math.min(Math.max(currentIndex + offset, 0), lastIndex));
      scrollView.current?.scrollTo({ y: 0, animated: false });
    },
    [lastIndex],
  );
  const nextAction = { label: t('instructions.slides.next'), onPress: () => changeStep(1) };

  const footer = (
    <>
      <StepDots index={index} count={slides.length} />
      <View className="flex-row gap-2">
        {index > 0 ? (
          <IconButton
            icon={ChevronLeft}
            label={t('instructions.slides.previous')}
            variant="filled"
            isDirectional
            onPress={() => changeStep(-1)}
          />
        ) : null}
        <Button
          size="large"
          className="flex-1"
          {...(index === lastIndex ? finishAction : nextAction)}
        />
      </View>
      {secondaryActions}
    </>
  );

  return (
    <Screen layout="fill" footer={footer} {...screen}>
      {/* Otherwise iOS takes a swipe to the previous step for its own back gesture. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1 }}
        {...dividerProps}
      >
        <SwipeArea onSwipe={changeStep}>{slide ? <SlideContent {...slide} /> : null}</SwipeArea>
      </ScrollView>
    </Screen>
  );
}
