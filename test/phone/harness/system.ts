import type { AppProcess } from '@test/fakes/phone/app-process';
import { createDevice } from '@test/fakes/phone/device';

import { createEmitter } from '@/lib/emitter';

/** What the operating system keeps across the app's restarts. */
export function createSystemState() {
  return {
    device: createDevice(),
    isLocked: false,
    keychainItems: new Map<string, { value: string; accessibility: string }>(),
    mmkvFiles: new Map<string, { encryptionKey?: string; items: Map<string, string> }>(),
    channels: new Map<string, Record<string, unknown>>(),
    registeredTaskNames: new Set<string>(),
    /** Every notification that was presented with its sound. */
    presentedNotifications: [],
    visibleNotificationIds: new Set<string>(),
    lastNotificationResponse: null,
    connection: { type: 'wifi', isConnected: true },
    unhandledUrlSchemes: [] as string[],
    openedUrls: [] as string[],
    sentIntents: [],
    shownDialogs: [] as string[],
    /** URLs requested through the global `fetch`, which only libraries use. */
    libraryRequestUrls: [] as string[],
    audioCalls: [] as string[],
    mapboxCalls: [] as string[],
    wakeLockTags: new Set<string>(),
  };
}

/** What the libraries keep in the app's process, and lose when it is killed. */
export function createLibraryState() {
  return {
    definedTasks: new Map<string, (event: unknown) => Promise<unknown>>(),
    notificationHandler: null,
    receivedNotifications: createEmitter<unknown>(),
    notificationResponses: createEmitter<unknown>(),
    appStateEvents: { change: createEmitter<string>(), focus: createEmitter() },
    /** Set while a composer is open. */
    closeComposer: null as (() => void) | null,
  };
}

/** The state behind the fake libraries. It is global because modules are; each test resets it. */
export const system = {
  ...createSystemState(),
  ...createLibraryState(),
  appProcess: undefined as AppProcess,
  fetch: undefined as (url: string, init?: RequestInit) => Promise<Response>,
};
