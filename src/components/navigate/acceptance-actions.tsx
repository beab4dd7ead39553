import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDeliveryStatus } from '@/hooks/use-delivery-status';
import { useRuntime } from '@/hooks/use-runtime';
import type { AcceptedOffer } from '@/stores/responder/offer';

function WithdrawButton({ incidentId }: { incidentId: string }): ReactElement {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('navigate.withdraw.action')}
        variant="secondary"
        className="shrink grow px-3"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => responder.withdrawAcceptance(incidentId)}
        title={t('navigate.withdraw.title')}
        message={t('navigate.withdraw.message')}
        confirmLabel={t('navigate.withdraw.confirm')}
        dismissLabel={t('navigate.withdraw.dismiss')}
      />
    </>
  );
}

function ArrivalConfirmation(): ReactElement {
  const label = useTranslation().t('navigate.arrived');
  useAnnouncement(label);
  return (
    <LiveRegion
      role="alert"
      className="min-h-14 flex-row items-center justify-center gap-2 rounded-xl bg-successSurface px-1 py-2"
    >
      <Icon as={CircleCheck} color="successContent" size={20} />
      <Text variant="label" color="successContent">
        {label}
      </Text>
    </LiveRegion>
  );
}

function ArrivalButton({ offer }: { offer: AcceptedOffer }): ReactElement {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const isPending = useDeliveryStatus(offer.incidentId, 'arrived') !== 'idle';
  if (offer.hasArrived && !isPending) return <ArrivalConfirmation />;
  return (
    <Button
      label={t('navigate.arrive')}
      variant={offer.isTest ? 'test' : 'success'}
      size="large"
      icon={MapPinCheck}
      isLoading={isPending}
      onPress={() => responder.reportArrival(offer.incidentId)}
    />
  );
}

export function AcceptanceActions({ offer }: { offer: AcceptedOffer }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <WithdrawButton incidentId={offer.incidentId} />
      <View className="shrink grow-[4]">
        <ArrivalButton offer={offer} />
      </View>
    </View>
  );
}
