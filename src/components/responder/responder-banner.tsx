import type { ReactElement } from 'react';

import { useOffers } from '@/hooks/use-offers';
import { listActiveOffers } from '@/stores/responder/offer-selectors';

import { OfferStrip } from './offer-strip';

/** Leads back to the most urgent open request or acceptance. */
export function ResponderBanner(): ReactElement | null {
  const [offer] = listActiveOffers(useOffers());
  return offer ? <OfferStrip offer={offer} /> : null;
}
