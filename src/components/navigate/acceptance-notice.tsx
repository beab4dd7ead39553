import { MINUTE_MS } from '@nearhand/domain/duration';
import { PRECISE_FIX_MAX_ACCURACY_M } from '@nearhand/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useDeliveryStatus } from '@/hooks/use-delivery-status';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';
import type { AcceptedOffer } from '@/stores/responder/offer';

/** The most urgent warning about the acceptance, if there is one. */
export function AcceptanceNotice({ offer }: { offer: AcceptedOffer }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isOffline = useStore(useRuntime().connection.state, ({ status }) => status === 'offline');
  const acceptStatus = useDeliveryStatus(offer.incidentId, 'accept');
  const arrivalStatus = useDeliveryStatus(offer.incidentId, 'arrived');

  if (acceptStatus === 'retrying') {
    return <Notice {...t('navigate.notices.accept', { returnObjects: true })} />;
  }
  if (arrivalStatus === 'retrying') {
    return <Notice {...t('navigate.notices.arrived', { returnObjects: true })} />;
  }
  if (offer.view === null) return null;

  const { accuracyM, fixAgeMs } = offer.view;
  const warnings: string[] = [];
  if (accuracyM !== null && accuracyM > PRECISE_FIX_MAX_ACCURACY_M) {
    warnings.push(t('navigate.notices.coarseScene', { distance: formatDistance(accuracyM) }));
  }
  if (fixAgeMs >= MINUTE_MS) {
    warnings.push(t('navigate.notices.oldScene', { count: Math.floor(fixAgeMs / MINUTE_MS) }));
  }
  if (isOffline) warnings.push(t('navigate.notices.offline'));
  return warnings.length > 0 ? <Notice message={warnings.join(' ')} /> : null;
}
