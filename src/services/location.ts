import type { Coordinates } from '@nearhand/domain/geo';

import type { Unsubscribe } from '@/lib/emitter';

import type { PermissionStatus } from './system-settings';

export interface Fix extends Coordinates {
  /** Null if the device does not know it. */
  accuracyM: number | null;
  /** When the position was measured, which can be long before it was requested. */
  timestamp: number;
}

/** Three problems with three remedies. */
export const LOCATION_PROBLEMS = ['denied', 'servicesOff', 'noSignal'] as const;
export type LocationProblem = (typeof LOCATION_PROBLEMS)[number];

export type FixOutcome = { kind: 'located'; fix: Fix } | { kind: LocationProblem };

export interface LocationAccess {
  foreground: PermissionStatus;
  /** `unsupported` in a browser. */
  background: PermissionStatus | 'unsupported';
  /** False for an approximate grant, which can be kilometres off. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** Any promise here may reject or never settle. Only the two `request` methods show a prompt. */
export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Gives `denied` unless the foreground permission is already granted. */
  getCurrentFix(): Promise<FixOutcome>;
  getLastKnownFix(): Promise<Fix | null>;
  watchFixes(listener: (fix: Fix) => void): Unsubscribe;
  /** Sends `position` to the platform's geocoding service. Gives an ISO code, or null. */
  geocodeCountry(position: Coordinates): Promise<string | null>;
}
