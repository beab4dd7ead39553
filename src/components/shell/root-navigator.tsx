import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { AlertRestoration } from '@/components/alert/alert-restoration';
import { ComposerDeferral } from '@/components/alert/composer-deferral';
import { OfferRouting } from '@/components/responder/offer-routing';
import { useEntryStage } from '@/hooks/use-entry-stage';
import { useTheme } from '@/hooks/use-theme';

export function RootNavigator(): ReactElement {
  const { colors, colorScheme, direction, prefersReducedMotion } = useTheme();
  const stage = useEntryStage();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, colorScheme],
  );

  // When a guard removes the current screen, the router opens the first screen that is allowed.
  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={direction}>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: prefersReducedMotion ? 'none' : 'default',
          }}
        >
          <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
          <Stack.Protected guard={stage === 'onboarding'}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signIn'}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signedIn'}>
            <Stack.Screen name="request/[id]" options={{ animation: 'none' }} />
            <Stack.Screen name="navigate/[id]" options={{ animation: 'none' }} />
            <Stack.Screen name="drill/[id]" />
            <Stack.Screen name="country" />
            <Stack.Screen name="test-number" />
            <Stack.Screen name="donate" />
          </Stack.Protected>
          <Stack.Screen name="alert" options={{ animation: 'none' }} />
        </Stack>
        <AlertRestoration />
        <ComposerDeferral />
        <OfferRouting />
      </LocaleProvider>
    </ThemeProvider>
  );
}
