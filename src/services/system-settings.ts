import type { Unsubscribe } from '@/lib/emitter';

/** `undetermined`: a request shows the system prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export type SettingsPage = 'app' | 'locationServices' | 'notifications' | 'doNotDisturb';

export interface SystemSettings {
  /** Null in a browser, which gives a page no way to open its settings. */
  openPage: ((page: SettingsPage) => Promise<void>) | null;
  /** Calls `listener` whenever a permission may have changed outside the app. */
  onChange(listener: () => void): Unsubscribe;
}
