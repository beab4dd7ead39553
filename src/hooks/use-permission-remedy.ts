import { useTranslation } from 'react-i18next';

import { runSafely } from '@/services/logger';
import type { PermissionProblem } from '@/stores/permission-problems';

import { useRuntime } from './use-runtime';

/** The action that fixes `problem`. Undefined in a browser once only its site settings can. */
export function usePermissionRemedy({
  prompt,
  settingsPage,
}: PermissionProblem): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { permissions, services } = useRuntime();
  const { openPage } = services.systemSettings;

  if (prompt !== null) {
    return { label: t('permissions.allow'), onPress: () => permissions.requestPermission(prompt) };
  }
  if (openPage === null) return undefined;
  return {
    label: t('permissions.openSettings'),
    onPress: () => runSafely(services.logger, 'open_settings_failed', () => openPage(settingsPage)),
  };
}
