import { EMERGENCY_NUMBERS } from '@nearhand/domain/emergency-numbers';
import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PinnedContent } from '@/components/ui/font-scale-limit';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { TextField } from '@/components/ui/text-field';
import { VirtualList } from '@/components/ui/virtual-list';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';
import { useProfile } from '@/hooks/use-profile';
import { useRuntime } from '@/hooks/use-runtime';
import { describeError } from '@/lib/i18n/describe-error';
import { navigateBack } from '@/lib/navigation';

import { AutomaticOptionRow, CountryOptionRow, type SelectionProps } from './country-option-rows';
import { type CountryOption, searchCountries } from './country-search';
import { useSaveAndLeave } from './use-save-and-leave';

/** `selectedCountry`, then the others in the alphabetical order of the language on screen. */
function useCountryOptions(selectedCountry: string | null): CountryOption[] {
  const { language, formatters } = useStore(useRuntime().language.state);
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    const options = EMERGENCY_NUMBERS.map(({ country }) => ({
      country,
      name: formatters.formatCountry(country),
    })).sort((first, second) => collator.compare(first.name, second.name));
    return [
      ...options.filter(({ country }) => country === selectedCountry),
      ...options.filter(({ country }) => country !== selectedCountry),
    ];
  }, [language, formatters, selectedCountry]);
}

export function CountryScreen(): ReactElement {
  const { t } = useTranslation();
  const override = useProfile()?.countryOverride ?? null;
  const options = useCountryOptions(override);
  const [query, setQuery] = useState('');
  const saveAndLeave = useSaveAndLeave();
  const save = useMutation({
    mutationFn: (countryOverride: string | null) => saveAndLeave({ countryOverride }),
  });
  useFixOnFocus();

  function getSelectionProps(country: string | null): SelectionProps {
    return {
      isSelected: country === override,
      isSaving: save.isPending && country === save.variables,
      onSelect() {
        if (!save.isPending) save.mutate(country);
      },
    };
  }

  return (
    <Screen title={t('settings.country.title')} onBack={navigateBack} layout="fill">
      <View className="w-full max-w-column gap-3 self-center px-4 pb-2">
        <PinnedContent>
          <TextField
            label={t('settings.country.search')}
            value={query}
            onChangeText={setQuery}
            autoComplete="off"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
          {save.isError ? (
            <Notice
              title={t('settings.country.saveFailed')}
              message={describeError(t, save.error)}
            />
          ) : null}
        </PinnedContent>
      </View>
      {/* Remounting scrolls each new result list to its best match. */}
      <VirtualList
        key={query}
        data={searchCountries(options, query)}
        keyExtractor={({ country }) => country}
        renderItem={({ item: { country, name } }) => (
          <CountryOptionRow label={name} country={country} {...getSelectionProps(country)} />
        )}
        ListHeaderComponent={
          query === '' ? <AutomaticOptionRow {...getSelectionProps(null)} /> : null
        }
        ListEmptyComponent={
          <StateView
            icon={SearchX}
            title={t('settings.country.noMatch.title')}
            message={t('settings.country.noMatch.message')}
          />
        }
      />
    </Screen>
  );
}
