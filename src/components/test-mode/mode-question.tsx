import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { useRuntime } from '@/hooks/use-runtime';

import { TestBanner } from './test-banner';

/** Replaces the tabs until the user has chosen, so that nobody meets an emergency in test mode. */
export function ModeQuestion(): ReactElement {
  const { t } = useTranslation();
  const { switchMode } = useRuntime().mode;
  const footer = (
    <>
      <Button
        label={t('home.modeQuestion.backToReal')}
        size="large"
        className="min-h-20"
        onPress={() => switchMode('real')}
      />
      <Button
        label={t('home.modeQuestion.keepTesting')}
        variant="test"
        size="large"
        className="min-h-20"
        onPress={() => switchMode('test')}
      />
    </>
  );
  return (
    <Screen banner={<TestBanner />} footer={footer}>
      <StateView
        headingLevel={1}
        icon={FlaskConical}
        tone="test"
        title={t('home.modeQuestion.title')}
        message={t('home.modeQuestion.message')}
      />
    </Screen>
  );
}
