import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusStrip } from '@/components/ui/status-strip';
import type { AcceptedOffer, OpenOffer } from '@/stores/responder/offer';

import { openOffer } from './offer-navigation';

interface OfferStripProps {
  offer: OpenOffer | AcceptedOffer;
  /** Words a request as an additional one, on the screen of another offer. */
  isAdditional?: boolean;
}

export function OfferStrip({ offer, isAdditional = false }: OfferStripProps): ReactElement {
  const { t } = useTranslation();
  const requestKey = isAdditional ? 'additionalRequest' : 'request';
  const labelKey = offer.phase === 'accepted' ? 'acceptance' : requestKey;
  return (
    <StatusStrip
      label={t(`responder.banner.${offer.isTest ? 'test' : 'real'}.${labelKey}`)}
      isTest={offer.isTest}
      onPress={() => openOffer(offer)}
    />
  );
}
