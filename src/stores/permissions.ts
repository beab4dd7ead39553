import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@/services/location';
import { runSafely } from '@/services/logger';
import type { NotificationAccess } from '@/services/notifier';
import type { Services } from '@/services/services';

/** A value is null until the device has answered. */
export interface PermissionsState {
  location: LocationAccess | null;
  notifications: NotificationAccess | null;
}

export type PermissionName = 'location' | 'backgroundLocation' | 'notifications';

export interface PermissionsStore {
  state: StoreApi<PermissionsState>;
  /** Shows the system prompt, then updates `state`. Never rejects. */
  requestPermission(name: PermissionName): Promise<void>;
}

export function createPermissionsStore(services: Services): PermissionsStore {
  const { location, logger, notifier, systemSettings } = services;
  const state = createStore<PermissionsState>(() => ({ location: null, notifications: null }));

  const prompts: Record<PermissionName, () => Promise<void>> = {
    location: () => location.requestForegroundPermission(),
    backgroundLocation: () => location.requestBackgroundPermission(),
    notifications: () => notifier.requestPermission(),
  };

  async function refreshPermissions(): Promise<void> {
    await Promise.all([
      runSafely(logger, 'location_access_failed', async () => {
        state.setState({ location: await location.getAccess() });
      }),
      runSafely(logger, 'notification_access_failed', async () => {
        state.setState({ notifications: await notifier.getAccess() });
      }),
    ]);
  }

  void refreshPermissions();
  systemSettings.onChange(refreshPermissions);

  return {
    state,
    async requestPermission(name) {
      await runSafely(logger, 'permission_request_failed', prompts[name]);
      await refreshPermissions();
    },
  };
}
