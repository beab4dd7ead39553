import type { Dialer } from '../telephony';
import { openProtocolLink } from './protocol-link.web';

export const dialer: Dialer = {
  open: async (number) => openProtocolLink(`tel:${number}`),
};
