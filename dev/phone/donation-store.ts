import type { DonationStore, Tip } from '@/services/donation-store';

import type { Overlay } from './overlay';

const TIPS: Tip[] = [
  { productId: 'tip_small', displayPrice: '€1.99' },
  { productId: 'tip_medium', displayPrice: '€4.99' },
  { productId: 'tip_large', displayPrice: '€9.99' },
];

const RESULTS_BY_ACTION = { Cancel: 'cancelled', Fail: 'failed' } as const;

export function createDonationStore(overlay: Overlay): DonationStore {
  return {
    listTips: async () => TIPS,
    async buy(productId) {
      const action = await overlay.showCard({
        title: `The store would charge for ${productId}`,
        body: 'The purchase succeeds in a moment, unless you choose otherwise.',
        actions: ['Cancel', 'Fail'],
      });
      return action === null ? 'success' : RESULTS_BY_ACTION[action];
    },
  };
}
