import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/i18n/describe-error';

import type { ButtonVariant } from './button';
import { ConfirmSheet } from './confirm-sheet';

interface ConfirmRequestSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Open while mounted. It closes once `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmRequestSheet({
  onConfirm,
  ...sheet
}: ConfirmRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const request = useMutation({ mutationFn: () => onConfirm() });
  return (
    <ConfirmSheet
      isOpen
      isConfirming={request.isPending}
      errorMessage={request.isError ? describeError(t, request.error) : undefined}
      onConfirm={() => request.mutate(undefined, { onSuccess: () => sheet.onClose() })}
      {...sheet}
    />
  );
}
