import type { ComposerResult } from '@nearhand/domain/contract/statuses';
import type { Coordinates } from '@nearhand/domain/geo';

import type { Clock } from '@/lib/clock';
import type { Fix, LocationAccess } from '@/services/location';
import type { LocalNotification, NotificationAccess } from '@/services/notifier';

/** How a fake call behaves. A number answers after that many milliseconds. */
type Behavior = 'succeed' | 'fail' | 'hang' | number;

export async function applyBehavior(behavior: Behavior, clock: Clock) {
  if (behavior === 'fail') throw new Error('Injected failure.');
  if (behavior === 'hang') await new Promise(() => {});
  if (typeof behavior === 'number') {
    await new Promise<void>((resolve) => clock.setTimer(behavior, resolve));
  }
}

/** A phone's state that outlasts the app's process. Tests change and read it directly. */
export function createDevice() {
  return {
    /** Where the phone is. Null gives no fix. */
    position: null as (Coordinates & { accuracyM?: number | null }) | null,
    lastKnownFix: null as Fix | null,
    geocodedCountry: null as string | null,
    region: 'DE' as string | null,
    languageTags: ['en-GB'],
    /** How far the phone's clock is ahead of the server's. */
    clockOffsetMs: 0,
    /** Whether fixes ignore `clockOffsetMs`, as those of Android's GPS provider do. */
    usesSatelliteTime: false,
    locationAccess: {
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
    } as LocationAccess,
    notificationAccess: { permission: 'granted', bypassesDoNotDisturb: true } as NotificationAccess,
    /** What the user answers to a permission prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    composerResult: 'sent' as ComposerResult,
    isStorageFailing: false,
    behaviors: {
      borders: 'succeed' as Behavior,
      composer: 'succeed' as Behavior,
      currentFix: 'succeed' as Behavior,
      dialer: 'succeed' as Behavior,
      geocoder: 'succeed' as Behavior,
      keychain: 'succeed' as Behavior,
      lastKnownFix: 'succeed' as Behavior,
      mapsApp: 'succeed' as Behavior,
      /** Applies before a request reaches the server. */
      request: 'succeed' as Behavior,
      /** Applies after the server has acted on a request. */
      response: 'succeed' as Behavior,
    },

    storedItems: new Map<string, string>(),
    token: null as string | null,

    dialedNumbers: [] as string[],
    composedMessages: [] as { to: string; body: string }[],
    /** Every request that the app attempted. */
    requests: [] as { method: string; path: string; body: unknown; time: number }[],
    shownNotifications: [] as LocalNotification[],
    visibleNotifications: new Map<string, LocalNotification>(),
    geocodedPositions: [] as Coordinates[],
    openedDirections: [] as Coordinates[],
    openedSettingsPages: [] as string[],
    playedSounds: [] as string[],
    playedHaptics: [] as string[],
    copiedTexts: [] as string[],
    sharedTexts: [] as string[],
    warnings: [] as string[],
    screenLockCount: 0,
    positionWatchCount: 0,
  };
}

export type Device = ReturnType<typeof createDevice>;
