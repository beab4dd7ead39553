import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  direction: 'ltr' | 'rtl';
  /** Until Inter has loaded, or if it fails to, text uses the system font. */
  areFontsLoaded: boolean;
  /** The user's text size, up to `MAX_FONT_SCALE`. */
  fontScale: number;
  prefersReducedMotion: boolean;
}

/** The default lets the crash screen render when the theme provider itself has failed. */
export const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: COLORS.light,
  direction: 'ltr',
  areFontsLoaded: false,
  fontScale: 1,
  prefersReducedMotion: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
