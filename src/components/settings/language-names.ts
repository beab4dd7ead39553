import type { Language } from '@nearhand/domain/languages';

/** Never translated, so that users find their language whichever one is on screen. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  sv: 'Svenska',
  uk: 'Українська',
  el: 'Ελληνικά',
  ar: 'العربية',
};
