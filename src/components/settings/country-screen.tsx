import { EMERGENCY_NUMBERS } from '@nearhand/domain/emergency-numbers';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PinnedContent } from '@/components/ui/font-scale-limit';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { TextField } from '@/components/ui/text-field';
import { VirtualList } from '@/components/ui/virtual-list';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';
import { useRuntime } from '@/hooks/use-runtime';
import { navigateBack } from '@/lib/navigation';

import { AutomaticOptionRow, CountryOptionRow, type SelectionProps } from './country-option-rows';
import { type CountryOption, searchCountries } from './country-search';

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
  const runtime = useRuntime();
  const override = useStore(runtime.country.state, ({ resolved }) =>
    resolved.source === 'override' ? resolved.country : null,
  );
  const options = useCountryOptions(override);
  const [query, setQuery] = useState('');
  useFixOnFocus();

  function getSelectionProps(country: string | null): SelectionProps {
    return {
      isSelected: country === override,
      onSelect() {
        runtime.countryOverride.setOverride(country);
        navigateBack();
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
