import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** The back buttons and the iOS back swipe. No other navigation may wait for a confirmation. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from a screen with unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      isOpen
      title={t('settings.discard.title')}
      message={t('settings.unsavedInput')}
      confirmLabel={t('settings.discard.confirm')}
      dismissLabel={t('settings.discard.dismiss')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
