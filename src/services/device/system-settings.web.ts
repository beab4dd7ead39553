import { runSafely } from '@/services/logger';
import type { SystemSettings } from '@/services/system-settings';

import { logger } from './logger';

const PERMISSION_NAMES: PermissionName[] = ['geolocation', 'notifications'];

export const systemSettings: SystemSettings = {
  openPage: null,
  onChange(listener) {
    const abortController = new AbortController();
    const { signal } = abortController;
    for (const name of PERMISSION_NAMES) {
      void runSafely(logger, 'permission_watch_failed', async () => {
        const permission = await navigator.permissions.query({ name });
        permission.addEventListener('change', () => listener(), { signal });
      });
    }
    // Not every browser fires `change`.
    window.addEventListener('focus', () => listener(), { signal });
    return () => abortController.abort();
  },
};
