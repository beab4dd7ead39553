import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';

import type { ConnectionStore } from './connection';
import { createPersistedStore } from './persisted-store';
import type { SessionStore } from './session';

const countryOverrideStateSchema = z.object({
  /** The user's latest choice, until the server has stored it in the profile. */
  pendingPatch: z.object({ countryOverride: z.string().nullable() }).nullable(),
});

type CountryOverrideState = z.infer<typeof countryOverrideStateSchema>;

/** The override picks the number to dial, so a traveller without data must be able to change it. */
export interface CountryOverrideStore {
  state: StoreApi<CountryOverrideState>;
  getOverride(): string | null;
  /** Takes effect at once, and is sent when there is a connection. Null restores the detection. */
  setOverride(countryOverride: string | null): void;
}

export function createCountryOverrideStore(
  services: Services,
  { connection, session }: { connection: ConnectionStore; session: SessionStore },
): CountryOverrideStore {
  const state = createPersistedStore<CountryOverrideState>(services, {
    key: 'country-override',
    version: 1,
    schema: countryOverrideStateSchema,
    initialState: { pendingPatch: null },
  });
  let lastDelivery = Promise.resolve();

  async function deliverPatch(): Promise<void> {
    const { pendingPatch } = state.getState();
    if (pendingPatch === null) return;
    await session.updateProfile(pendingPatch);
    if (state.getState().pendingPatch === pendingPatch) state.setState({ pendingPatch: null });
  }

  /** Deliveries run in order, so that a slow one cannot overwrite a later choice. */
  function enqueueDelivery(): void {
    lastDelivery = lastDelivery.then(() =>
      runSafely(services.logger, 'country_override_failed', deliverPatch),
    );
  }

  connection.onServerEvent((event) => {
    if (event.kind === 'snapshot') enqueueDelivery();
  });
  session.onSignOut(() => state.setState({ pendingPatch: null }));

  return {
    state,
    getOverride: () =>
      (state.getState().pendingPatch ?? session.getProfile())?.countryOverride ?? null,
    setOverride(countryOverride) {
      state.setState({ pendingPatch: { countryOverride } });
      enqueueDelivery();
    },
  };
}
