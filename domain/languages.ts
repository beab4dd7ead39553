export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pl', 'sv', 'uk', 'el', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE = 'en' satisfies Language;

/** The first of the BCP 47 `languageTags` that is supported, or the default language. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const matches = languageTags.map((tag) => {
    const [primarySubtag] = tag.trim().toLowerCase().split(/[-_]/);
    return LANGUAGES.find((language) => language === primarySubtag);
  });
  return matches.find((language) => language !== undefined) ?? DEFAULT_LANGUAGE;
}

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
