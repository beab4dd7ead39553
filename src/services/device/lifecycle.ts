import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/lifecycle';

export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onChange(listener) {
    // iOS passes through `inactive` on its way to `background`, which is one change for the app.
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      const isForeground = appState === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
