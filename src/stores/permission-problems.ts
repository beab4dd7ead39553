import type { SettingsPage } from '@/services/system-settings';

import type { PermissionName, PermissionsState } from './permissions';

export interface PermissionProblem {
  name:
    | 'location'
    | 'locationServices'
    | 'preciseLocation'
    | 'backgroundLocation'
    | 'notifications'
    | 'doNotDisturb';
  /** The system prompt that fixes the problem; null if only `settingsPage` can. */
  prompt: PermissionName | null;
  settingsPage: SettingsPage;
}

/** What keeps the open app from getting a precise position. */
export function findLocationProblem({ location }: PermissionsState): PermissionProblem | null {
  if (location === null) return null;
  if (!location.areServicesEnabled) {
    return { name: 'locationServices', prompt: null, settingsPage: 'locationServices' };
  }
  if (location.foreground !== 'granted') {
    const prompt = location.foreground === 'undetermined' ? 'location' : null;
    return { name: 'location', prompt, settingsPage: 'app' };
  }
  return location.isPrecise ? null : { name: 'preciseLocation', prompt: null, settingsPage: 'app' };
}

export function findNotificationProblem({
  notifications,
}: PermissionsState): PermissionProblem | null {
  if (notifications === null || notifications.permission === 'granted') return null;
  const prompt = notifications.permission === 'undetermined' ? 'notifications' : null;
  return { name: 'notifications', prompt, settingsPage: 'notifications' };
}

/** What keeps a locked phone from measuring its distance to an alert. */
export function findBackgroundLocationProblem({
  location,
}: PermissionsState): PermissionProblem | null {
  if (location?.background !== 'undetermined' && location?.background !== 'denied') return null;
  const prompt = location.background === 'undetermined' ? 'backgroundLocation' : null;
  return { name: 'backgroundLocation', prompt, settingsPage: 'app' };
}

export function findDoNotDisturbProblem({
  notifications,
}: PermissionsState): PermissionProblem | null {
  if (notifications?.bypassesDoNotDisturb !== false) return null;
  return { name: 'doNotDisturb', prompt: null, settingsPage: 'doNotDisturb' };
}
