import { latitudeSchema, longitudeSchema } from '@nearhand/domain/contract/fields';
import { SECOND_MS } from '@nearhand/domain/duration';
import { CURRENT_FIX_MAX_AGE_MS } from '@nearhand/domain/limits';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { resolveWithin } from '@/lib/clock';
import type { Unsubscribe } from '@/lib/emitter';
import type { Fix, FixOutcome } from '@/services/location';
import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';

import type { ConnectionStore } from './connection';
import { createPersistedStore } from './persisted-store';
import type { SessionStore } from './session';

export const FIX_TIMEOUT_MS = 10 * SECOND_MS;

export const fixSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().min(0).nullable(),
  timestamp: z.number(),
});

interface PositionState {
  /** The newest fix of any age. Check its `timestamp` before use. */
  fix: Fix | null;
}

/** Keeps the newest fix on the phone. Nothing here sends a position anywhere. */
export interface PositionStore {
  state: StoreApi<PositionState>;
  /** Measures once. Resolves within `timeoutMs` and never rejects; a late fix is still kept. */
  refreshFix(timeoutMs?: number): Promise<FixOutcome>;
  /** Keeps the system's cached fix if it is newer. Resolves within a second and never rejects. */
  loadLastKnownFix(): Promise<void>;
  /** Keeps each new fix until the returned function is called. */
  watchFixes(): Unsubscribe;
  /** The newest fix, or null if there is none up to `maxAgeMs` old. */
  getFix(maxAgeMs: number): Fix | null;
}

export function createPositionStore(
  services: Services,
  { connection, session }: { connection: ConnectionStore; session: SessionStore },
): PositionStore {
  const { clock, location, logger } = services;
  const state = createPersistedStore<PositionState>(services, {
    key: 'position',
    version: 1,
    schema: z.object({ fix: fixSchema.nullable() }),
    initialState: { fix: null },
  });
  session.onSignOut(() => state.setState({ fix: null }));

  function getFix(maxAgeMs: number): Fix | null {
    const { fix } = state.getState();
    if (fix === null) return null;
    // A negative age means that the clock was set back, so the true age is unknown.
    const ageMs = clock.now() - fix.timestamp;
    return ageMs >= 0 && ageMs <= maxAgeMs ? fix : null;
  }

  /** A fix can carry satellite time, which agrees with the server's clock but not a wrong device's. */
  function convertToDeviceTime(timestamp: number): number {
    const isCurrent = (ageMs: number): boolean => Math.abs(ageMs) <= CURRENT_FIX_MAX_AGE_MS;
    const now = clock.now();
    const deviceAgeMs = now - timestamp;
    const serverAgeMs = connection.getServerTime() - timestamp;
    const isSatelliteTime = !isCurrent(deviceAgeMs) && (deviceAgeMs < 0 || isCurrent(serverAgeMs));
    return now - Math.max(0, isSatelliteTime ? serverAgeMs : deviceAgeMs);
  }

  function recordFix(fix: Fix | null): void {
    if (fix === null || !fixSchema.safeParse(fix).success) return;
    const timestamp = convertToDeviceTime(fix.timestamp);
    const storedFix = getFix(Infinity);
    if (storedFix === null || timestamp >= storedFix.timestamp) {
      state.setState({ fix: { ...fix, timestamp } });
    }
  }

  async function measureFix(): Promise<FixOutcome> {
    const outcome = await location.getCurrentFix();
    if (outcome.kind === 'located') recordFix(outcome.fix);
    return outcome;
  }

  return {
    state,
    getFix,
    async refreshFix(timeoutMs = FIX_TIMEOUT_MS) {
      const measurement = runSafely(logger, 'current_fix_failed', measureFix);
      const outcome = await resolveWithin(measurement, { clock, timeoutMs, fallback: undefined });
      return outcome ?? { kind: 'noSignal' };
    },
    loadLastKnownFix() {
      const lookup = runSafely(logger, 'last_known_fix_failed', async () =>
        recordFix(await location.getLastKnownFix()),
      );
      return resolveWithin(lookup, { clock, timeoutMs: SECOND_MS, fallback: undefined });
    },
    watchFixes: () => location.watchFixes(recordFix),
  };
}
