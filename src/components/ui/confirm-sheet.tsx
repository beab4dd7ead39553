import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  dismissLabel?: string;
  isConfirming?: boolean;
  errorMessage?: string;
}

export function ConfirmSheet({
  onConfirm,
  message,
  confirmLabel,
  confirmVariant = 'emergency',
  dismissLabel,
  isConfirming,
  errorMessage,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        size="large"
        isLoading={isConfirming}
        onPress={onConfirm}
      />
      <Button
        label={dismissLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </>
  );
  return (
    <Sheet role="alertdialog" footer={footer} {...sheet}>
      <Text color="muted">{message}</Text>
      {errorMessage ? <Notice message={errorMessage} /> : null}
    </Sheet>
  );
}
