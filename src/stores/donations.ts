import { timestampSchema } from '@nearhand/domain/contract/fields';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { PurchaseResult } from '@/services/donation-store';
import { runSafely } from '@/services/logger';

import type { Core } from './core';
import { createPersistedStore } from './persisted-store';

const donationsStateSchema = z.object({
  /** Newest first. */
  donations: z.array(z.object({ productId: z.string(), purchasedAt: timestampSchema })),
});
type DonationsState = z.infer<typeof donationsStateSchema>;

/** The record of the user's tips. It stays on the phone and unlocks nothing. */
export interface DonationRecordStore {
  state: StoreApi<DonationsState>;
  /** Never rejects. Only a purchase that the billing store confirms is recorded. */
  buyTip(productId: string): Promise<PurchaseResult>;
}

export function createDonationRecordStore({ services, session }: Core): DonationRecordStore {
  const { clock, donationStore, logger } = services;
  const state = createPersistedStore<DonationsState>(services, {
    key: 'donations',
    version: 1,
    schema: donationsStateSchema,
    initialState: { donations: [] },
  });
  session.onSignOut(() => state.setState({ donations: [] }));

  return {
    state,
    async buyTip(productId) {
      const result = await runSafely(logger, 'purchase_failed', () =>
        donationStore?.buy(productId),
      );
      if (result === 'success') {
        const donation = { productId, purchasedAt: new Date(clock.now()).toISOString() };
        state.setState(({ donations }) => ({ donations: [donation, ...donations] }));
      }
      return result ?? 'failed';
    },
  };
}
