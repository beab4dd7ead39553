import type { Tip } from '@/services/donation-store';

const TIP_SIZES = ['small', 'medium', 'large'] as const;

export interface SizedTip extends Tip {
  size: (typeof TIP_SIZES)[number];
}

/** Names the billing store's tips, which it lists with the smallest first. */
export function assignTipSizes(tips: Tip[]): SizedTip[] {
  return tips.map((tip, index) => ({ ...tip, size: TIP_SIZES[index] ?? 'large' }));
}
