import type { Unsubscribe } from '@/lib/emitter';

export interface AppLifecycle {
  /** False behind the dialer, under a system prompt and during a headless start. */
  isForeground(): boolean;
  /** Calls `listener` only when the value changes. */
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Calls `listener` now if the app is in the foreground, and on every return to it. */
export function runOnForeground(lifecycle: AppLifecycle, listener: () => unknown): Unsubscribe {
  if (lifecycle.isForeground()) listener();
  return lifecycle.onChange((isForeground) => {
    if (isForeground) listener();
  });
}
