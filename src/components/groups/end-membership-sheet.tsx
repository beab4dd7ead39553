import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmRequestSheet } from '@/components/ui/confirm-request-sheet';

import type { Membership } from './group-list-items';
import { useGroupActions } from './use-groups';

interface EndMembershipSheetProps {
  membership: Membership;
  onClose: () => void;
}

/** Confirms leaving a group, or removing a member. */
export function EndMembershipSheet({ membership, onClose }: EndMembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const { endMembership } = useGroupActions();
  const { section, firstName } = membership;
  return (
    <ConfirmRequestSheet
      title={t(`groups.${section}.end.title`, { name: firstName ?? t('common.unnamed') })}
      message={t(`groups.${section}.end.message`)}
      confirmLabel={t(`groups.${section}.end.confirm`)}
      onConfirm={() => endMembership(membership)}
      onClose={onClose}
    />
  );
}
