import { QueryClient } from '@tanstack/react-query';

import { type Api, createApi } from '@/api/api';
import { runOnForeground } from '@/services/lifecycle';
import type { Services } from '@/services/services';

import { type ConnectionStore, createConnectionStore } from './connection';
import { type CountryStore, createCountryStore } from './country';
import { type CountryOverrideStore, createCountryOverrideStore } from './country-override';
import { createDeferral, type Deferral } from './deferral';
import { createLanguageStore, type LanguageStore } from './language';
import { createPermissionsStore, type PermissionsStore } from './permissions';
import { createPositionStore, type PositionStore } from './position';
import { createPreferencesStore, type PreferencesStore } from './preferences';
import { createPushRegistrationStore, type PushRegistrationStore } from './push-registration';
import { createSessionStore, type SessionStore } from './session';
import { createTokenCache } from './token-cache';

/** What both roles, the reporter and the responder, build on. */
export interface Core {
  api: Api;
  connection: ConnectionStore;
  country: CountryStore;
  countryOverride: CountryOverrideStore;
  /** For the two things that open unasked: the message composer, and an offer's screen. */
  deferrals: { composer: Deferral; offers: Deferral };
  language: LanguageStore;
  permissions: PermissionsStore;
  position: PositionStore;
  preferences: PreferencesStore;
  pushRegistration: PushRegistrationStore;
  queryClient: QueryClient;
  services: Services;
  session: SessionStore;
}

function createQueryClient({ lifecycle, network }: Services, session: SessionStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline requests fail visibly instead of pausing, and loaded data stays until sign-out.
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  runOnForeground(lifecycle, () => queryClient.invalidateQueries());
  network.onReconnect(() => queryClient.invalidateQueries());
  session.onSignOut(() => queryClient.clear());
  return queryClient;
}

export function createCore(services: Services): Core {
  const tokenCache = createTokenCache(services);
  const api = createApi({ ...services, credentials: tokenCache });
  const session = createSessionStore(services, api, tokenCache);
  const preferences = createPreferencesStore(services, session);
  const connection = createConnectionStore(services, { api, session });
  const countryOverride = createCountryOverrideStore(services, { connection, session });
  const position = createPositionStore(services, { connection, session });
  return {
    api,
    connection,
    country: createCountryStore(services, { api, countryOverride, position, session }),
    countryOverride,
    deferrals: { composer: createDeferral(), offers: createDeferral() },
    language: createLanguageStore(services, preferences),
    permissions: createPermissionsStore(services),
    position,
    preferences,
    pushRegistration: createPushRegistrationStore(services, { connection, session }),
    queryClient: createQueryClient(services, session),
    services,
    session,
  };
}
