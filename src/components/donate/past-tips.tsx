import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';

import type { SizedTip } from './tip-sizes';

/** Shows no amounts: the record holds none, and the store's prices can have changed since. */
export function PastTips({ tips = [] }: { tips?: SizedTip[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const donations = useStore(useRuntime().donations.state, (state) => state.donations);
  if (donations.length === 0) return null;

  return (
    <RowGroup title={t('donate.pastTips')}>
      {donations.map(({ productId, purchasedAt }, index) => {
        const size = tips.find((tip) => tip.productId === productId)?.size ?? 'unknown';
        return (
          <Row
            key={index}
            icon={Heart}
            label={t(`donate.sizes.${size}`)}
            description={formatDate(Date.parse(purchasedAt))}
          />
        );
      })}
    </RowGroup>
  );
}
