import type { ReactElement } from 'react';

import { useOffers } from '@/hooks/use-offers';
import { listActiveOffers } from '@/stores/responder/offer-selectors';

import { OfferStrip } from './offer-strip';

/** Leads to the active offer after the one on screen, wrapping around, so that each is reachable. */
export function NextOfferStrip({ incidentId }: { incidentId: string }): ReactElement | null {
  const activeOffers = listActiveOffers(useOffers());
  const currentIndex = activeOffers.findIndex((offer) => offer.incidentId === incidentId);
  const nextOffer = activeOffers[currentIndex + 1] ?? activeOffers[0];
  if (nextOffer === undefined || nextOffer.incidentId === incidentId) return null;
  return <OfferStrip offer={nextOffer} isAdditional />;
}
