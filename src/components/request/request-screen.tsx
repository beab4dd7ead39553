import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FinishedOfferScreen } from '@/components/responder/finished-offer-screen';
import { useOffers } from '@/hooks/use-offers';
import { findOffer } from '@/stores/responder/offer-selectors';

import { OpenRequest } from './open-request';

export function RequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const offer = findOffer(useOffers(), id);
  if (offer?.phase === 'offered') return <OpenRequest offer={offer} />;
  if (offer?.phase === 'accepted') return <Redirect href={`/navigate/${id}`} />;
  return <FinishedOfferScreen incidentId={id} offer={offer} />;
}
