import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectCallButton } from '@/components/call/direct-call-button';
import { TestBanner } from '@/components/test-mode/test-banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { useCallTarget } from '@/hooks/use-call-target';
import { useRuntime } from '@/hooks/use-runtime';

/** Without initial metrics, the provider renders nothing until the platform has measured. */
const EMPTY_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Replaces the navigator after a render error. The stores, and a running alert, carry on. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { switchMode } = useRuntime().mode;
  const { isTest } = useCallTarget();
  const footer = (
    <>
      <DirectCallButton variant="emergency" size="large" />
      {isTest ? (
        <Button label={t('home.modeQuestion.backToReal')} onPress={() => switchMode('real')} />
      ) : null}
      <Button label={t('common.tryAgain')} variant="secondary" onPress={resetErrorBoundary} />
    </>
  );
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? EMPTY_METRICS}>
      <Screen banner={isTest ? <TestBanner /> : null} footer={footer}>
        <StateView
          headingLevel={1}
          icon={TriangleAlert}
          tone="warning"
          title={t('home.crash.title')}
          message={t('home.crash.message')}
        />
      </Screen>
    </SafeAreaProvider>
  );
}
