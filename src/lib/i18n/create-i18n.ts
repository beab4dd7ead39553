import './plural-rules';

import { DEFAULT_LANGUAGE, type Language } from '@nearhand/domain/languages';
import { createInstance, type i18n as I18n } from 'i18next';

import english from '@/translations/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// A phone's bundle holds every language; a browser downloads only the selected one.
const TRANSLATION_LOADERS: Record<Language, () => Promise<{ default: object }>> = {
  en: async () => ({ default: english }),
  de: () => import('@/translations/de.json'),
  es: () => import('@/translations/es.json'),
  fr: () => import('@/translations/fr.json'),
  it: () => import('@/translations/it.json'),
  pl: () => import('@/translations/pl.json'),
  sv: () => import('@/translations/sv.json'),
  uk: () => import('@/translations/uk.json'),
  el: () => import('@/translations/el.json'),
  ar: () => import('@/translations/ar.json'),
};

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { [DEFAULT_LANGUAGE]: { translation: english } },
    initAsync: false,
    // React Native renders every value as text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export async function loadTranslation(i18n: I18n, language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  const translation = await TRANSLATION_LOADERS[language]();
  i18n.addResourceBundle(language, 'translation', translation.default);
}
