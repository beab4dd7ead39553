import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LANGUAGE_NAMES } from '@/components/settings/language-names';
import { LanguageSheet } from '@/components/settings/language-sheet';
import { Button } from '@/components/ui/button';
import { useRuntime } from '@/hooks/use-runtime';

/** The language choice for screens that come before Settings is reachable. */
export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = useStore(useRuntime().language.state, ({ language }) => LANGUAGE_NAMES[language]);
  return (
    <>
      <Button
        label={name}
        accessibilityLabel={t('signIn.language', { name })}
        icon={Languages}
        variant="ghost"
        className="-me-3"
        onPress={() => setIsSheetOpen(true)}
      />
      <LanguageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
