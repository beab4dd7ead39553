import { router } from 'expo-router';

import type { Offer } from '@/stores/responder/offer';

/** Opens the screen for the offer's phase, and removes any copy of it lower in the stack. */
export function openOffer({ incidentId, phase }: Offer): void {
  const screenName = phase === 'offered' ? 'request' : 'navigate';
  router.push(`/${screenName}/${incidentId}`, { dangerouslySingular: true });
}
