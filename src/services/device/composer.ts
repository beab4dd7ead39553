import { sendSMSAsync } from 'expo-sms';

import type { Composer } from '@/services/telephony';

export const composer: Composer = {
  async open({ to, body }) {
    const { result } = await sendSMSAsync(to, body);
    return result;
  },
};
