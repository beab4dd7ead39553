import { SECOND_MS } from '@nearhand/domain/duration';
import { findEmergencyNumber } from '@nearhand/domain/emergency-numbers';
import { USABLE_FIX_MAX_AGE_MS } from '@nearhand/domain/limits';

import { resolveWithin } from '@/lib/clock';
import { runSafely } from '@/services/logger';
import type { Core } from '@/stores/core';
import { runWhenReachable } from '@/stores/retry-triggers';

/** A fix that takes longer corrects the country afterwards. */
const SWITCH_ON_LOCATE_TIMEOUT_MS = 2 * SECOND_MS;

export interface ResponderSwitch {
  /** Rejects with an `ApiError` unless the server has confirmed the change. */
  setResponding(isResponder: boolean): Promise<void>;
}

/** Owns `isResponder` and `responderCountry`, which is all that the server knows of a position. */
export function createResponderSwitch(core: Core): ResponderSwitch {
  const { country, position, session } = core;
  const { clock, lifecycle, logger } = core.services;
  let pendingCountryUpdate: Promise<void> | undefined;
  let isSwitching = false;

  /** The registered country outranks the region, so that a traveller without a fix keeps it. */
  function resolveResponderCountry(): string | null {
    const { fix } = position.state.getState();
    const nearbyCountries = fix === null ? [] : country.findCountriesNear(fix);
    return (
      nearbyCountries.find((code) => findEmergencyNumber(code) !== undefined) ??
      session.getProfile()?.responderCountry ??
      country.state.getState().detected.country
    );
  }

  async function syncCountry(): Promise<void> {
    const profile = session.getProfile();
    if (!profile?.isResponder || !lifecycle.isForeground()) return;
    const responderCountry = resolveResponderCountry();
    if (responderCountry === profile.responderCountry) return;
    if (isSwitching || pendingCountryUpdate !== undefined) return;

    pendingCountryUpdate = runSafely(logger, 'responder_country_failed', () =>
      session.updateProfile({ responderCountry }),
    );
    await pendingCountryUpdate;
    pendingCountryUpdate = undefined;
    if (resolveResponderCountry() !== responderCountry) await syncCountry();
  }

  async function locateDevice(): Promise<void> {
    const hasUsableFix = position.getFix(USABLE_FIX_MAX_AGE_MS) !== null;
    const freshFix = position.refreshFix();
    await country.loadBorders();
    if (!hasUsableFix) await freshFix;
  }

  function refreshCountry(): void {
    if (!session.getProfile()?.isResponder || !lifecycle.isForeground()) return;
    void locateDevice();
    void syncCountry();
  }

  async function sendSwitch(isResponder: boolean): Promise<void> {
    // An update that arrived after the switch-off would store the country again.
    await pendingCountryUpdate;
    if (!isResponder) return session.updateProfile({ isResponder, responderCountry: null });
    const timeoutMs = SWITCH_ON_LOCATE_TIMEOUT_MS;
    await resolveWithin(locateDevice(), { clock, timeoutMs, fallback: undefined });
    await session.updateProfile({ isResponder, responderCountry: resolveResponderCountry() });
  }

  country.state.subscribe(syncCountry);
  runWhenReachable(core, refreshCountry);
  session.state.subscribe(({ profile }, previous) => {
    if (profile?.isResponder && !previous.profile?.isResponder && !isSwitching) refreshCountry();
  });

  return {
    async setResponding(isResponder) {
      isSwitching = true;
      try {
        await sendSwitch(isResponder);
      } finally {
        isSwitching = false;
        void syncCountry();
      }
    },
  };
}
