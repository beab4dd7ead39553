import { useStore } from 'zustand';

import type { Offer } from '@/stores/responder/offer';

import { useRuntime } from './use-runtime';

export function useOffers(): Offer[] {
  return useStore(useRuntime().responder.state, (state) => state.offers);
}
