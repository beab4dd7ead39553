import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { getTextDirection } from '@nearhand/domain/languages';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { useFontScaleSetting } from '@/hooks/use-font-scale-setting';
import { usePreference } from '@/hooks/use-preference';
import { useReducedMotionSetting } from '@/hooks/use-reduced-motion-setting';
import { useRuntime } from '@/hooks/use-runtime';
import { type Theme, ThemeContext } from '@/hooks/use-theme';
import { COLORS } from '@/lib/theme/colors';
import { MAX_FONT_SCALE } from '@/lib/theme/font-scale';

import { useDocumentTheme } from './use-document-theme';

const COLOR_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [areFontsLoaded] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const fontScale = Math.min(useFontScaleSetting(), MAX_FONT_SCALE);
  const prefersReducedMotion = useReducedMotionSetting();
  const language = useStore(useRuntime().language.state, (state) => state.language);
  const direction = getTextDirection(language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferredScheme = usePreference('theme');
  const colorScheme = preferredScheme === 'system' ? systemScheme : preferredScheme;
  const colors = COLORS[colorScheme];

  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors, direction, areFontsLoaded, fontScale, prefersReducedMotion }),
    [colorScheme, colors, direction, areFontsLoaded, fontScale, prefersReducedMotion],
  );
  useDocumentTheme(theme, language);

  // Setting the direction on the root view, unlike I18nManager, needs no restart.
  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View
        style={[
          { flex: 1 },
          COLOR_VARIABLES[colorScheme],
          Platform.select({ native: { direction } }),
        ]}
        {...Platform.select({ web: { dir: direction } })}
      >
        {children}
      </View>
    </ThemeContext>
  );
}
