import { idSchema } from '@nearhand/domain/contract/fields';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { Services } from '@/services/services';
import { createPersistedStore } from '@/stores/persisted-store';

import { applyOfferEvent, type Offer, type OfferEvent, offerSchema } from './offer';
import { findOffer } from './offer-selectors';

const offersStateSchema = z.object({
  /** Finished offers stay until they are pruned, so that a repeated delivery is recognised. */
  offers: z.array(offerSchema),
  /** Ended incidents, so that an alert that arrives after its end is not shown. */
  tombstones: z.array(z.object({ incidentId: idSchema, createdAt: z.number() })),
});
export type OffersState = z.infer<typeof offersStateSchema>;

interface OfferChange {
  incidentId: string;
  /** Undefined for a new offer. */
  previous: Offer | undefined;
  /** Undefined for a deleted offer. */
  current: Offer | undefined;
}

/** Every write takes effect synchronously. Its promise covers the `onChange` listeners. */
export interface OfferRepository {
  state: StoreApi<OffersState>;
  getOffers(): Offer[];
  getOffer(incidentId: string): Offer | undefined;
  saveOffer(offer: Offer): Promise<void>;
  dispatchEvent(incidentId: string, event: OfferEvent): Promise<void>;
  addTombstone(incidentId: string, createdAt: number): void;
  hasTombstone(incidentId: string): boolean;
  /** Deletes the offers and tombstones that were created at or before `cutoffTime`. */
  deleteRecords(cutoffTime: number): void;
  onChange(listener: (change: OfferChange) => unknown): Unsubscribe;
}

export function createOfferRepository(services: Services): OfferRepository {
  const state = createPersistedStore<OffersState>(services, {
    key: 'offers',
    version: 1,
    schema: offersStateSchema,
    initialState: { offers: [], tombstones: [] },
  });
  const changes = createEmitter<OfferChange>();
  const getOffers = (): Offer[] => state.getState().offers;
  const getOffer = (incidentId: string): Offer | undefined => findOffer(getOffers(), incidentId);
  const hasTombstone = (incidentId: string): boolean =>
    state.getState().tombstones.some((tombstone) => tombstone.incidentId === incidentId);

  async function saveOffer(current: Offer): Promise<void> {
    const { incidentId } = current;
    const previous = getOffer(incidentId);
    if (current === previous) return;
    state.setState(({ offers }) => ({
      offers: previous
        ? offers.map((offer) => (offer === previous ? current : offer))
        : [...offers, current],
    }));
    await changes.emit({ incidentId, previous, current });
  }

  return {
    state,
    getOffers,
    getOffer,
    saveOffer,
    hasTombstone,
    async dispatchEvent(incidentId, event) {
      const offer = getOffer(incidentId);
      if (offer) await saveOffer(applyOfferEvent(offer, event));
    },
    addTombstone(incidentId, createdAt) {
      if (hasTombstone(incidentId)) return;
      state.setState(({ tombstones }) => ({
        tombstones: [...tombstones, { incidentId, createdAt }],
      }));
    },
    deleteRecords(cutoffTime) {
      const isKept = ({ createdAt }: { createdAt: number }): boolean => createdAt > cutoffTime;
      const { offers, tombstones } = state.getState();
      if (offers.every(isKept) && tombstones.every(isKept)) return;
      state.setState({ offers: offers.filter(isKept), tombstones: tombstones.filter(isKept) });
      for (const previous of offers.filter((offer) => !isKept(offer))) {
        void changes.emit({ incidentId: previous.incidentId, previous, current: undefined });
      }
    },
    onChange: changes.subscribe,
  };
}
