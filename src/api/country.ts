import { type IpCountry, ipCountrySchema } from '@nearhand/domain/contract/profile';

import type { SendRequest } from './client';

export interface CountryApi {
  lookUpByIp(): Promise<IpCountry>;
}

export function createCountryApi(send: SendRequest): CountryApi {
  return {
    lookUpByIp: () =>
      send({ method: 'GET', path: '/country', schema: ipCountrySchema, isPublic: true }),
  };
}
