import type { ReactElement } from 'react';

import { useOffers } from '@/hooks/use-offers';
import type { Offer } from '@/stores/responder/offer';
import { listActiveOffers } from '@/stores/responder/offer-selectors';

import { OfferStrip } from './offer-strip';

/** Leads to the active offer after the one on screen, wrapping around, so that each is reachable. */
export function NextOfferStrip({ currentOffer }: { currentOffer: Offer }): ReactElement | null {
  const { incidentId, isTest } = currentOffer;
  // Nothing on the screen of a real alert may look like a test.
  const activeOffers = listActiveOffers(useOffers()).filter((offer) => isTest || !offer.isTest);
  const currentIndex = activeOffers.findIndex((offer) => offer.incidentId === incidentId);
  const nextOffer = activeOffers[currentIndex + 1] ?? activeOffers[0];
  if (nextOffer === undefined || nextOffer.incidentId === incidentId) return null;
  return <OfferStrip offer={nextOffer} isAdditional />;
}
