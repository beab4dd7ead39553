import { router } from 'expo-router';
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useCallTarget } from '@/hooks/use-call-target';
import { useDeferral } from '@/hooks/use-deferral';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';

import { EmergencyButtonFace } from './emergency-button-face';
import { HoldButton } from './hold-button';

/** Navigates in a later task, so that the upload does not wait for the screen's first render. */
function useOpenAlertScreen(): () => void {
  const [requestCount, setRequestCount] = useState(0);
  useEffect(() => {
    if (requestCount > 0) router.navigate('/alert');
  }, [requestCount]);
  return () => startTransition(() => setRequestCount((count) => count + 1));
}

export function EmergencyButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { alert, position } = useRuntime();
  const { formatLeftToRight } = useFormatters();
  const { isTest, number } = useCallTarget();
  const openAlertScreen = useOpenAlertScreen();
  const [openSheet, setOpenSheet] = useState<'confirmation' | 'testNumber' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useDeferral('offers', openSheet === 'confirmation');

  function raiseAlert(): void {
    if (alert.raiseAlert({ isTest }) === 'testNumberMissing') {
      setOpenSheet('testNumber');
    } else {
      closeSheet();
      openAlertScreen();
    }
  }

  const values = { number: formatLeftToRight(number ?? '') };
  const title = t(isTest ? 'home.button.testAlarm' : 'home.button.emergency');
  const target = number === null ? t('home.button.noTestNumber') : t('home.button.calls', values);

  return (
    <>
      <HoldButton
        // A change of mode by a second finger ends the hold.
        key={String(isTest)}
        label={`${title}. ${target}. ${t('home.button.hold')}`}
        onPressIn={() => void position.refreshFix()}
        onHoldComplete={raiseAlert}
        onActivate={() => setOpenSheet(number === null ? 'testNumber' : 'confirmation')}
      >
        {(holdStartedAt) => (
          <EmergencyButtonFace
            size={size}
            isTest={isTest}
            holdStartedAt={holdStartedAt}
            title={title}
            target={target}
            hint={t(holdStartedAt === null ? 'home.button.hold' : 'home.button.keepHolding')}
          />
        )}
      </HoldButton>
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        title={t(isTest ? 'home.confirm.testTitle' : 'home.confirm.realTitle')}
        message={t(isTest ? 'home.confirm.testMessage' : 'home.confirm.realMessage', values)}
        confirmLabel={t('alert.call.callNumber', values)}
        confirmVariant={isTest ? 'test' : 'emergency'}
        onConfirm={raiseAlert}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'testNumber'}
        title={t('home.testNumberPrompt.title')}
        message={t('home.testNumberPrompt.message')}
        confirmLabel={t('home.testNumberPrompt.action')}
        confirmVariant="primary"
        onConfirm={() => {
          closeSheet();
          router.navigate('/test-number');
        }}
        onClose={closeSheet}
      />
    </>
  );
}
