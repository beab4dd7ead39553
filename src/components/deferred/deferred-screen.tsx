import type { ComponentType } from 'react';

import * as screens from './screens';

// A phone's bundle holds every screen, so there is nothing to load.
export { Fragment as DeferredScreenProvider } from 'react';

export function getDeferredScreen(name: keyof typeof screens): ComponentType {
  return screens[name];
}
