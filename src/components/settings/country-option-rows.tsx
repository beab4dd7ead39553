import { FALLBACK_EMERGENCY_NUMBER, getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RadioRow } from '@/components/ui/radio-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';
import { useWindowLayout } from '@/hooks/use-window-layout';

export interface SelectionProps {
  isSelected: boolean;
  onSelect: () => void;
}

interface CountryOptionRowProps extends SelectionProps {
  label: string;
  description?: string;
  /** The country whose ambulance number this option gives. Null gives the fallback number. */
  country: string | null;
}

export function CountryOptionRow({ country, ...row }: CountryOptionRowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  const number = getAmbulanceNumber(country);
  if (isNarrow) {
    const description = `${number}\n${row.description ?? ''}`.trim();
    return <RadioRow {...row} description={description} />;
  }
  return <RadioRow {...row} trailing={<Text color="muted">{number}</Text>} />;
}

export function AutomaticOptionRow(selection: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const { country, source } = useStore(useRuntime().country.state, (state) => state.detected);
  const isDetected = country !== null && source !== null;
  const description = isDetected
    ? `${formatCountry(country)}\n${t(`settings.country.sources.${source}`)}`
    : t('settings.country.notDetected');
  return (
    <View className="gap-3 pb-2">
      <Card className="p-0">
        <CountryOptionRow
          label={t('settings.country.automatic')}
          description={description}
          country={country}
          {...selection}
        />
      </Card>
      {!isDetected && selection.isSelected ? (
        <Notice message={t('settings.country.unknown', { number: FALLBACK_EMERGENCY_NUMBER })} />
      ) : null}
      <Text variant="caption" color="muted">
        {t('settings.country.explanation')}
      </Text>
    </View>
  );
}
