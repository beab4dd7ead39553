import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { usePreference } from '@/hooks/use-preference';
import { useRuntime } from '@/hooks/use-runtime';

import { ChoiceSheet } from './choice-sheet';
import { LANGUAGE_NAMES } from './language-names';
import { LanguageSheet } from './language-sheet';

const THEME_OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const selectedLanguage = usePreference('language');
  const selectedTheme = usePreference('theme');
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup title={t('settings.sections.app')}>
        <LinkRow
          icon={Languages}
          label={t('settings.language.label')}
          description={
            selectedLanguage === 'system'
              ? t('settings.language.system')
              : LANGUAGE_NAMES[selectedLanguage]
          }
          onPress={() => setOpenSheet('language')}
        />
        <LinkRow
          icon={SunMoon}
          label={t('settings.theme.label')}
          description={t(`settings.theme.${selectedTheme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </RowGroup>
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <ChoiceSheet
        isOpen={openSheet === 'theme'}
        onClose={closeSheet}
        title={t('settings.theme.label')}
        options={THEME_OPTIONS.map((option) => ({
          ...option,
          label: t(`settings.theme.${option.value}`),
        }))}
        selectedValue={selectedTheme}
        onSelect={(theme) => preferences.updatePreferences({ theme })}
      />
    </>
  );
}
