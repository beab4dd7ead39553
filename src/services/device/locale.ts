import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/services';

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getRegion() {
    const [{ regionCode }] = getLocales();
    // A region can also be a numeric area, such as 419 for Latin America.
    return regionCode !== null && /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
  },
};
