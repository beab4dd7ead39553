import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useEntryStage } from '@/hooks/use-entry-stage';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useOffers } from '@/hooks/use-offers';
import { useRunningAlertMode } from '@/hooks/use-running-alert';
import { useRuntime } from '@/hooks/use-runtime';
import type { NotificationTarget } from '@/services/notifier';
import type { Offer } from '@/stores/responder/offer';
import { findOffer, listActiveOffers, needsStandDown } from '@/stores/responder/offer-selectors';

import { openOffer } from './offer-navigation';

/** An offer opens by itself once while it is active, and once more for its stand-down. */
const getPresentationKey = ({ incidentId, phase }: Offer): string =>
  `${incidentId}/${phase === 'finished' ? 'finished' : 'active'}`;

/** Only a real request interrupts someone who may be giving first aid. */
function canInterrupt(offer: Offer, pathname: string): boolean {
  const isGuidanceOpen = pathname.startsWith('/first-aid') || pathname === '/metronome';
  return !isGuidanceOpen || (offer.phase === 'offered' && !offer.isTest);
}

/** Opens the most urgent offer and the targets of tapped notifications. Mounted once. */
export function OfferRouting(): null {
  const { services } = useRuntime();
  const offers = useOffers();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isSignedIn = useEntryStage() === 'signedIn';
  const hasOwnAlert = useRunningAlertMode() !== null;
  const presentedKeys = useRef(new Set<string>());

  const presentOffer = useEffectEvent((offer: Offer) => {
    presentedKeys.current.add(getPresentationKey(offer));
    if (!pathname.endsWith(offer.incidentId)) openOffer(offer);
  });

  const handleTap = useEffectEvent((target: NotificationTarget) => {
    if (target.screen === 'alert') {
      if (hasOwnAlert) router.navigate('/alert', { dangerouslySingular: true });
      return;
    }
    const offer = findOffer(offers, target.incidentId);
    if (offer !== undefined) {
      presentOffer(offer);
    } else if (isSignedIn) {
      // The request screen explains that a pruned offer is no longer open.
      router.push(`/request/${target.incidentId}`);
    }
  });

  const urgentOffer = listActiveOffers(offers)[0] ?? offers.find(needsStandDown);
  const canPresent = isSignedIn && isForeground && !hasOwnAlert;
  useEffect(() => {
    if (!canPresent || urgentOffer === undefined || !canInterrupt(urgentOffer, pathname)) return;
    if (!presentedKeys.current.has(getPresentationKey(urgentOffer))) presentOffer(urgentOffer);
  }, [canPresent, pathname, urgentOffer]);

  // Declared last, so that the tap that started the app opens on top of the most urgent offer.
  useEffect(() => services.notifier.onTap((target) => handleTap(target)), [services]);

  return null;
}
