import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useRuntime } from '@/hooks/use-runtime';

export function WithdrawButton({ incidentId }: { incidentId: string }): ReactElement {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('navigate.withdraw.action')}
        variant="ghost"
        className="-me-3"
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
