import { LANGUAGES } from '@nearhand/domain/languages';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { createPersistedStore } from './persisted-store';
import type { SessionStore } from './session';

const preferencesSchema = z.object({
  hasFinishedOnboarding: z.boolean(),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  /** How to find the user's door. It leaves the phone only when the user adds it to an alert. */
  homeNote: z.string(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesStore {
  state: StoreApi<Preferences>;
  updatePreferences(patch: Partial<Preferences>): void;
}

export function createPreferencesStore(
  services: Services,
  session: SessionStore,
): PreferencesStore {
  const state = createPersistedStore<Preferences>(services, {
    key: 'preferences',
    version: 1,
    schema: preferencesSchema,
    initialState: {
      hasFinishedOnboarding: false,
      language: 'system',
      theme: 'system',
      homeNote: '',
    },
  });
  // Language and theme belong to the device, so they outlast a sign-out.
  session.onSignOut(() => state.setState({ homeNote: '' }));
  return { state, updatePreferences: (patch) => state.setState(patch) };
}
