import { SECOND_MS } from '@nearhand/domain/duration';
import { findEmergencyNumber } from '@nearhand/domain/emergency-numbers';
import type { Coordinates } from '@nearhand/domain/geo';
import { CURRENT_FIX_MAX_AGE_MS, USABLE_FIX_MAX_AGE_MS } from '@nearhand/domain/limits';

import { resolveWithin } from '@/lib/clock';
import type { LocationProblem } from '@/services/location';
import { runSafely } from '@/services/logger';
import type { Core } from '@/stores/core';

import type { AlertHandle } from './alert-handle';
import { isFinalPosition, isLocating } from './running-alert';

const BORDERS_TIMEOUT_MS = SECOND_MS;
/** Ends before the dialer's deadline, so that the upload still starts ahead of the dialer. */
const GEOCODER_TIMEOUT_MS = 400;

interface Locator {
  /** Adopts the newest kept fix if it is current, or if it is usable and the search has failed. */
  adoptKeptFix(): void;
  locate(): Promise<void>;
  adoptLastKnownFix(): void;
  resolveCountry(): Promise<void>;
}

/** Finds an alert's position and country. */
export function createLocator(core: Core, { getAlert, dispatch }: AlertHandle): Locator {
  const { country, permissions, position } = core;
  const { clock, location, logger } = core.services;

  function adoptFix(maxAgeMs: number): void {
    const fix = position.getFix(maxAgeMs);
    // A fix from before the permission was revoked is not the app's to send.
    const isRevoked = permissions.state.getState().location?.foreground === 'denied';
    const alert = getAlert();
    if (fix === null || isRevoked || !isLocating(alert)) return;

    const candidate = { ...fix, fixAgeMs: Math.min(clock.now() - fix.timestamp, maxAgeMs) };
    if (alert.position !== null && !isFinalPosition(candidate)) return;
    dispatch({
      type: 'positionFound',
      position: candidate,
      countryResolution: country.resolveWithNearby(country.findCountriesNear(fix)),
    });
  }

  function finishSearch(problem: LocationProblem): void {
    if (problem !== 'denied') adoptFix(USABLE_FIX_MAX_AGE_MS);
    dispatch({ type: 'positionUnavailable', problem });
  }

  async function geocodeCountry({ lat, lon }: Coordinates): Promise<string | undefined> {
    const lookup = runSafely(logger, 'geocoder_failed', () =>
      location.geocodeCountry({ lat, lon }),
    );
    const timeout = { clock, timeoutMs: GEOCODER_TIMEOUT_MS, fallback: null };
    return findEmergencyNumber((await resolveWithin(lookup, timeout)) ?? null)?.country;
  }

  return {
    adoptKeptFix() {
      const hasSearchFailed = getAlert().locationProblem !== null;
      adoptFix(hasSearchFailed ? USABLE_FIX_MAX_AGE_MS : CURRENT_FIX_MAX_AGE_MS);
    },
    async locate() {
      void country.loadBorders();
      // Both results reach `adoptKeptFix` through the position store, also when they come late.
      const lastKnownLookup = position.loadLastKnownFix();
      const outcome = await position.refreshFix();
      if (outcome.kind !== 'denied') await lastKnownLookup;
      if (!isLocating(getAlert())) return;
      dispatch({ type: 'currentFixFailed' });
      // A `located` outcome that was not adopted carried an old timestamp.
      finishSearch(outcome.kind === 'located' ? 'noSignal' : outcome.kind);
    },
    adoptLastKnownFix: () => finishSearch('noSignal'),
    async resolveCountry() {
      const timeout = { clock, timeoutMs: BORDERS_TIMEOUT_MS, fallback: undefined };
      await resolveWithin(country.loadBorders(), timeout);
      dispatch({ type: 'bordersSettled' });

      const alert = getAlert();
      if (alert.position === null) return;
      let countries = alert.countryResolution.nearbyCountries;
      if (countries.length === 0) countries = country.findCountriesNear(alert.position);

      // The geocoder sends the position away, so it is asked only when it can change the call.
      const isCallPending = alert.testNumber === null && alert.schedule.openDialer !== undefined;
      if (isCallPending && countries.length !== 1) {
        const geocodedCountry = await geocodeCountry(alert.position);
        if (geocodedCountry !== undefined)
          countries = [...new Set([geocodedCountry, ...countries])];
      }
      dispatch({
        type: 'countryResolved',
        countryResolution: country.resolveWithNearby(countries),
      });
    },
  };
}
