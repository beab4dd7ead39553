import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/row';
import { useFormatters } from '@/hooks/use-formatters';

import { RowNotice } from './row-notice';

export function TestNumberRow({ testNumber }: { testNumber: string | null }): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  return (
    <>
      <LinkRow
        icon={FlaskConical}
        label={t('settings.testNumber.title')}
        description={testNumber === null ? t('settings.notSet') : formatLeftToRight(testNumber)}
        onPress={() => router.navigate('/test-number')}
      />
      {testNumber === null ? <RowNotice message={t('settings.testNumber.missing')} /> : null}
    </>
  );
}
