import { useMutation } from '@tanstack/react-query';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Coffee from 'lucide-react-native/icons/coffee';
import Gift from 'lucide-react-native/icons/gift';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/action-row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { useRuntime } from '@/hooks/use-runtime';

import { ThanksSheet } from './thanks-sheet';
import type { SizedTip } from './tip-sizes';

const TIP_ICONS = { small: Coffee, medium: CakeSlice, large: Gift };

export function TipList({ tips }: { tips: SizedTip[] }): ReactElement {
  const { t } = useTranslation();
  const purchase = useMutation({ mutationFn: useRuntime().donations.buyTip });

  return (
    <>
      <RowGroup>
        {tips.map(({ productId, displayPrice, size }) => {
          const isBuying = purchase.isPending && purchase.variables === productId;
          return (
            <ActionRow key={productId} icon={TIP_ICONS[size]} label={t(`donate.sizes.${size}`)}>
              <Button
                label={displayPrice}
                accessibilityLabel={t('donate.give', { price: displayPrice })}
                className="min-w-20"
                isLoading={isBuying}
                isDisabled={purchase.isPending && !isBuying}
                onPress={() => purchase.mutate(productId)}
              />
            </ActionRow>
          );
        })}
      </RowGroup>
      {purchase.data === 'cancelled' ? (
        <Notice tone="neutral" icon={Info} message={t('donate.cancelled')} />
      ) : null}
      {purchase.data === 'failed' ? <Notice message={t('donate.failed')} /> : null}
      <ThanksSheet isOpen={purchase.data === 'success'} onClose={purchase.reset} />
    </>
  );
}
