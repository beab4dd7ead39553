import { canDisplaceAcceptance } from '@nearhand/domain/acceptance';

import type { AcceptedOffer, Offer, OpenOffer } from './offer';

export function findOffer(offers: Offer[], incidentId: string): Offer | undefined {
  return offers.find((offer) => offer.incidentId === incidentId);
}

export function findAcceptance(offers: Offer[]): AcceptedOffer | undefined {
  return offers.find((offer) => offer.phase === 'accepted');
}

export function needsStandDown(offer: Offer): boolean {
  return offer.phase === 'finished' && offer.needsStandDown;
}

export function canAcceptOffer(offers: Offer[], offer: OpenOffer): boolean {
  const acceptance = findAcceptance(offers);
  return acceptance === undefined || canDisplaceAcceptance(offer, acceptance);
}

/** By urgency: real before test, then the acceptance before requests, then in order of receipt. */
export function listActiveOffers(offers: Offer[]): (OpenOffer | AcceptedOffer)[] {
  const getRank = ({ isTest, phase }: Offer): number =>
    (isTest ? 2 : 0) + (phase === 'accepted' ? 0 : 1);
  return offers
    .filter((offer) => offer.phase !== 'finished')
    .sort((first, second) => getRank(first) - getRank(second));
}
