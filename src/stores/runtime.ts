import type { Services } from '@/services/services';

import { type AlertStore, createAlertStore } from './alert/alert-store';
import { type Core, createCore } from './core';
import { createDonationRecordStore, type DonationRecordStore } from './donations';
import { createModeStore, type ModeStore } from './mode';
import { createResponderStore, type ResponderStore } from './responder/responder';

export interface Runtime extends Core {
  alert: AlertStore;
  donations: DonationRecordStore;
  mode: ModeStore;
  responder: ResponderStore;
}

/**
 * Creates all of the app's state, without React. An entry point calls it once, at module level, so
 * that a headless start handles pushes too. It sends no request until the app is in the foreground.
 */
export function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  const alert = createAlertStore(core);
  return {
    ...core,
    alert,
    donations: createDonationRecordStore(core),
    mode: createModeStore(core, alert),
    responder: createResponderStore(core, alert),
  };
}
