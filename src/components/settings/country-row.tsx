import { getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LinkRow } from '@/components/ui/row';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';

import { RowNotice } from './row-notice';

export function CountryRow(): ReactElement {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const { country, source } = useStore(useRuntime().country.state, (state) => state.resolved);
  useFixOnFocus();

  const number = getAmbulanceNumber(country);
  const isKnown = country !== null && source !== null;
  const description = isKnown
    ? `${formatCountry(country)} · ${number}\n${t(`settings.country.sources.${source}`)}`
    : t('settings.country.notDetected');
  return (
    <>
      <LinkRow
        icon={Globe}
        label={t('settings.country.title')}
        description={description}
        onPress={() => router.navigate('/country')}
      />
      {isKnown ? null : <RowNotice message={t('settings.country.unknown', { number })} />}
    </>
  );
}
