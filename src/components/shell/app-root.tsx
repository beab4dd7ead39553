import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';

import { DeferredScreenProvider } from '@/components/deferred/deferred-screen';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { RuntimeContext } from '@/hooks/use-runtime';
import type { Runtime } from '@/stores/runtime';

import { CrashScreen } from './crash-screen';
import { ThemeProvider } from './theme-provider';

interface AppRootProps {
  runtime: Runtime;
  /** The `require.context` of `src/app`. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ runtime, routes }: AppRootProps): ReactElement {
  function handleRenderError(error: unknown): void {
    runtime.services.logger.warn('render_failed', error);
    // The router hides the splash screen only once it has rendered.
    void SplashScreen.hideAsync();
  }

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.language.i18n}>
        <QueryClientProvider client={runtime.queryClient}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
                <DeferredScreenProvider>
                  <ExpoRoot context={routes} />
                </DeferredScreenProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
