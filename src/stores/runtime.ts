import type { Services } from '@/services/services';

import { type Core, createCore } from './core';

export type Runtime = Core;

/**
 * Creates all of the app's state, without React. An entry point calls it once, at module level, so
 * that a headless start handles pushes too. It sends no request until the app is in the foreground.
 */
export function createRuntime(services: Services): Runtime {
  return createCore(services);
}
