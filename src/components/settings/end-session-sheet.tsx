import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmRequestSheet } from '@/components/ui/confirm-request-sheet';
import { useOffers } from '@/hooks/use-offers';
import { useRunningAlertMode } from '@/hooks/use-running-alert';
import { useRuntime } from '@/hooks/use-runtime';
import { endActivities } from '@/stores/end-activities';
import { findAcceptance } from '@/stores/responder/offer-selectors';

export type SessionEnd = 'signOut' | 'deleteAccount';

interface EndSessionSheetProps {
  action: SessionEnd;
  onClose: () => void;
}

/** Confirms Sign out or Delete account, and first stands down whoever relies on this user. */
export function EndSessionSheet({ action, onClose }: EndSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const alertMode = useRunningAlertMode();
  const acceptance = findAcceptance(useOffers());

  const paragraphs: string[] = [];
  if (alertMode !== null) paragraphs.push(t(`settings.runningAlert.${alertMode}`));
  if (acceptance !== undefined) paragraphs.push(t('settings.activeAcceptance'));
  paragraphs.push(t(`settings.${action}.message`));

  async function endSession(): Promise<void> {
    await endActivities(runtime);
    await runtime.session[action]();
  }

  return (
    <ConfirmRequestSheet
      title={t(`settings.${action}.title`)}
      message={paragraphs.join('\n\n')}
      confirmLabel={t(`settings.${action}.confirm`)}
      onConfirm={endSession}
      onClose={onClose}
    />
  );
}
