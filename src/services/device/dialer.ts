import { openURL } from 'expo-linking';

import type { Dialer } from '@/services/telephony';

export const dialer: Dialer = {
  async open(number) {
    // `canOpenURL` is not consulted: it can return false, or reject, on a working phone.
    await openURL(`tel:${number}`);
  },
};
