import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useDeliveryStatus } from '@/hooks/use-delivery-status';
import { useRuntime } from '@/hooks/use-runtime';
import type { Offer } from '@/stores/responder/offer';

/** Renders nothing for a test alarm. */
export function FalseAlarmReport({ offer }: { offer: Offer }): ReactElement | null {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDelivered = useDeliveryStatus(offer.incidentId, 'falseAlarm') === 'idle';
  if (offer.isTest) return null;

  if (offer.hasReportedFalseAlarm) {
    const message = t(isDelivered ? 'navigate.falseAlarm.sent' : 'navigate.falseAlarm.pending');
    return <Notice tone="neutral" icon={Flag} message={message} />;
  }
  return (
    <>
      <Button
        label={t('navigate.falseAlarm.action')}
        variant="ghost"
        icon={Flag}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => responder.reportFalseAlarm(offer.incidentId)}
        title={t('navigate.falseAlarm.title')}
        message={t('navigate.falseAlarm.message')}
        confirmLabel={t('navigate.falseAlarm.confirm')}
        confirmVariant="primary"
      />
    </>
  );
}
