import { type CountryResolution, resolveCountry } from '@nearhand/domain/country-resolution';
import type { Coordinates } from '@nearhand/domain/geo';
import { USABLE_FIX_MAX_AGE_MS } from '@nearhand/domain/limits';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/api/api';
import { runOnForeground } from '@/services/lifecycle';
import { runSafely } from '@/services/logger';
import type { Borders, Services } from '@/services/services';

import type { CountryOverrideStore } from './country-override';
import type { PositionStore } from './position';
import type { SessionStore } from './session';

export interface CountryState {
  /** What an alert raised now would use. */
  resolved: CountryResolution;
  /** The same without the manual override. */
  detected: CountryResolution;
}

export interface CountryStore {
  state: StoreApi<CountryState>;
  /** Starts loading the borders unless they are loaded. Never rejects, but may never settle. */
  loadBorders(): Promise<void>;
  /** Empty until the borders have loaded. */
  findCountriesNear(position: Coordinates): string[];
  /** Applies the order of precedence to the given `nearbyCountries`. */
  resolveWithNearby(nearbyCountries: string[]): CountryResolution;
}

interface CountryDependencies {
  api: Api;
  countryOverride: CountryOverrideStore;
  position: PositionStore;
  session: SessionStore;
}

export function createCountryStore(
  services: Services,
  { api, countryOverride, position, session }: CountryDependencies,
): CountryStore {
  const { lifecycle, locale, logger, network } = services;
  let borders: Borders | undefined;
  let ipCountry: string | null = null;

  const findCountriesNear = (coordinates: Coordinates): string[] =>
    borders?.countriesNear(coordinates) ?? [];

  const resolveWithOverride = (
    override: string | null,
    nearbyCountries: string[],
  ): CountryResolution =>
    resolveCountry({ override, nearbyCountries, region: locale.getRegion(), ip: ipCountry });

  const resolveWithNearby = (nearbyCountries: string[]): CountryResolution =>
    resolveWithOverride(countryOverride.getOverride(), nearbyCountries);

  // No timer expires the fix: while the app stays open, its country is the best guess there is,
  // and the number on the button stays the number that a hold dials.
  function computeState(): CountryState {
    const fix = position.getFix(USABLE_FIX_MAX_AGE_MS);
    const nearbyCountries = fix === null ? [] : findCountriesNear(fix);
    return {
      resolved: resolveWithNearby(nearbyCountries),
      detected: resolveWithOverride(null, nearbyCountries),
    };
  }

  const state = createStore<CountryState>(computeState);
  const updateState = (): void => state.setState(computeState());

  async function loadBorders(): Promise<void> {
    if (borders !== undefined) return;
    await runSafely(logger, 'borders_load_failed', async () => {
      borders = await services.loadBorders();
      updateState();
    });
  }

  async function refreshCountry(): Promise<void> {
    updateState();
    // The IP lookup is the last resort, so it is requested only when nothing else gives a country.
    if (state.getState().detected.country !== null) return;
    await runSafely(logger, 'ip_country_failed', async () => {
      ipCountry = (await api.country.lookUpByIp()).country;
      updateState();
    });
  }

  countryOverride.state.subscribe(updateState);
  position.state.subscribe(updateState);
  session.state.subscribe(updateState);
  runOnForeground(lifecycle, refreshCountry);
  network.onReconnect(() => {
    void loadBorders();
    void refreshCountry();
  });

  return { state, loadBorders, findCountriesNear, resolveWithNearby };
}
