import { runOnForeground } from '@/services/lifecycle';

import type { Core } from './core';

/**
 * Calls `listener` whenever a failed request may now succeed: in the foreground, after a reconnect
 * and when the stream recovers. A headless start calls it only once the user has opened the app.
 */
export function runWhenReachable({ connection, services }: Core, listener: () => unknown): void {
  let hasBeenOpened = false;
  runOnForeground(services.lifecycle, () => {
    hasBeenOpened = true;
    listener();
  });
  services.network.onReconnect(() => {
    if (hasBeenOpened) listener();
  });
  connection.state.subscribe(({ status }, previous) => {
    if (hasBeenOpened && status === 'online' && previous.status === 'offline') listener();
  });
}
