import { openURL } from 'expo-linking';

import type { Composer } from '@/services/telephony';

export const composer: Composer = {
  async open({ to, body }) {
    await openURL(`sms:${to}?body=${encodeURIComponent(body)}`);
    return 'unknown';
  },
};
