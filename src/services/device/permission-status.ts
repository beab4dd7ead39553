import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/services/system-settings';

/** Android reports `denied` even while it would still prompt, so `canAskAgain` decides. */
export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
