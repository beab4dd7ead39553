import type { Composer } from '../telephony';
import { openProtocolLink } from './protocol-link.web';

export const composer: Composer = {
  async open({ to, body }) {
    openProtocolLink(`sms:${to}?body=${encodeURIComponent(body)}`);
    return 'unknown';
  },
};
