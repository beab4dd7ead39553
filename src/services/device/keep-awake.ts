import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runOnForeground } from '@/services/lifecycle';
import { runSafely } from '@/services/logger';

import { lifecycle } from './lifecycle';
import { logger } from './logger';

let nextLockId = 0;

export function keepScreenAwake(): () => void {
  // Each caller has its own tag, so that one screen's release leaves another's lock in place.
  const tag = `screen-${nextLockId++}`;
  let activation: Promise<void> | undefined;

  // A browser drops the lock whenever the page is hidden.
  const stopActivating = runOnForeground(lifecycle, () => {
    activation = runSafely(logger, 'wake_lock_failed', () => activateKeepAwakeAsync(tag));
  });

  return () => {
    stopActivating();
    void activation?.then(() =>
      runSafely(logger, 'wake_lock_release_failed', () => deactivateKeepAwake(tag)),
    );
  };
}
