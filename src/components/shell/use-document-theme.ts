import type { Language } from '@nearhand/domain/languages';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import type { Theme } from '@/hooks/use-theme';

/** Screen readers, scroll bars and the browser's own bars follow the document, not the root view. */
export function useDocumentTheme(
  { colors, colorScheme, direction }: Theme,
  language: Language,
): void {
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    const { body, documentElement } = document;
    documentElement.lang = language;
    documentElement.dir = direction;
    documentElement.style.colorScheme = colorScheme;
    body.style.backgroundColor = colors.page;
  }, [colors, colorScheme, direction, language]);
}
