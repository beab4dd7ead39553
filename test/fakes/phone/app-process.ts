import type { Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';
import type { Fix } from '@/services/location';
import type { NotificationTarget } from '@/services/notifier';

import { applyBehavior, type Device } from './device';

/** One run of the app. Its timers freeze in the background; once killed, nothing reaches it. */
export function createAppProcess(device: Device, worldClock: Clock, isForeground: boolean) {
  const frozenCallbacks = new Set<() => void>();
  let isKilled = false;

  const appProcess = {
    isForeground,
    connections: [] as AbortController[],
    /** The tap that started the app, until a listener has taken it. */
    launchTarget: null as NotificationTarget | null,
    events: {
      fix: createEmitter<Fix>(),
      lifecycle: createEmitter<boolean>(),
      push: createEmitter<unknown>(),
      reconnect: createEmitter(),
      settingsChange: createEmitter(),
      tap: createEmitter<NotificationTarget>(),
    },
    isKilled: () => isKilled,
    kill() {
      isKilled = true;
      appProcess.connections.forEach((connection) => connection.abort());
    },
    clock: {
      now: () => worldClock.now() + device.clockOffsetMs,
      setTimer(delayMs: number, callback: () => void) {
        const runCallback = () => {
          frozenCallbacks.delete(runCallback);
          if (!appProcess.isKilled()) callback();
        };
        const cancelTimer = worldClock.setTimer(delayMs, () =>
          appProcess.isForeground ? runCallback() : frozenCallbacks.add(runCallback),
        );
        return () => {
          cancelTimer();
          frozenCallbacks.delete(runCallback);
        };
      },
    },
    /** Fails, hangs or delays as `device.behaviors[name]` says. */
    async simulateCall(name: keyof Device['behaviors']) {
      try {
        await applyBehavior(device.behaviors[name], worldClock);
      } finally {
        if (appProcess.isKilled()) await applyBehavior('hang', worldClock);
      }
    },
    setForeground(isNowForeground: boolean) {
      if (appProcess.isForeground === isNowForeground) return;
      appProcess.isForeground = isNowForeground;
      void appProcess.events.lifecycle.emit(isNowForeground);
      if (!isNowForeground) return;
      void appProcess.events.settingsChange.emit();
      frozenCallbacks.forEach((callback) => callback());
    },
  };
  return appProcess;
}

export type AppProcess = ReturnType<typeof createAppProcess>;
