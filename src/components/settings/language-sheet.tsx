import { LANGUAGES } from '@nearhand/domain/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/hooks/use-preference';
import { useRuntime } from '@/hooks/use-runtime';

import { ChoiceSheet } from './choice-sheet';
import { LANGUAGE_NAMES } from './language-names';

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet(sheet: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const selectedLanguage = usePreference('language');
  return (
    <ChoiceSheet
      title={t('settings.language.label')}
      options={[
        { value: 'system', label: t('settings.language.system') },
        ...LANGUAGES.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
          labelLanguage: value,
        })),
      ]}
      selectedValue={selectedLanguage}
      onSelect={(language) => preferences.updatePreferences({ language })}
      {...sheet}
    />
  );
}
