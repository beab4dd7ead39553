import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { RuntimeContext } from '@/hooks/use-runtime';
import type { Runtime } from '@/stores/runtime';

import { ThemeProvider } from './theme-provider';

interface AppRootProps {
  runtime: Runtime;
  /** The `require.context` of `src/app`. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ runtime, routes }: AppRootProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.language.i18n}>
        <QueryClientProvider client={runtime.queryClient}>
          <KeyboardProvider>
            <ThemeProvider>
              <ExpoRoot context={routes} />
            </ThemeProvider>
          </KeyboardProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
