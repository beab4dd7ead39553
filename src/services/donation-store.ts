export interface Tip {
  productId: string;
  /** The price as the store formats it, in the buyer's currency. */
  displayPrice: string;
}

export type PurchaseResult = 'success' | 'cancelled' | 'failed';

/** Takes voluntary tips. The deployer implements it with the billing library of their choice. */
export interface DonationStore {
  /** Three tips, the smallest first. */
  listTips(): Promise<Tip[]>;
  buy(productId: string): Promise<PurchaseResult>;
}
