import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { useEntryStage } from '@/hooks/use-entry-stage';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useOffers } from '@/hooks/use-offers';
import { useRunningAlertMode } from '@/hooks/use-running-alert';
import { useRuntime } from '@/hooks/use-runtime';
import { navigateBack } from '@/lib/navigation';
import type { NotificationTarget } from '@/services/notifier';
import type { Mode } from '@/stores/mode';
import type { Offer } from '@/stores/responder/offer';
import { findOffer, listActiveOffers, needsStandDown } from '@/stores/responder/offer-selectors';

import { openOffer } from './offer-navigation';

/** An offer opens by itself once while it is active, and once more for its stand-down. */
const getPresentationKey = ({ incidentId, phase }: Offer): string =>
  `${incidentId}/${phase === 'finished' ? 'finished' : 'active'}`;

/** Nothing interrupts the user's real alert, and only a real request a test alarm or first aid. */
function canInterrupt(offer: Offer, pathname: string, alertMode: Mode | null): boolean {
  if (alertMode === 'real') return false;
  const isGuidanceOpen = pathname.startsWith('/first-aid') || pathname === '/metronome';
  const isRealRequest = offer.phase === 'offered' && !offer.isTest;
  return isRealRequest || (!isGuidanceOpen && alertMode === null);
}

/** A declined request does not count, because its screen is already closing. */
function isMissedRequestOpen(offer: Offer, pathname: string): boolean {
  const isMissed = offer.phase === 'finished' && offer.outcome !== 'declined';
  return isMissed && pathname === `/request/${offer.incidentId}`;
}

/** Opens the most urgent offer and the targets of tapped notifications. Mounted once. */
export function OfferRouting(): null {
  const { deferrals, services } = useRuntime();
  const offers = useOffers();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isSignedIn = useEntryStage() === 'signedIn';
  const alertMode = useRunningAlertMode();
  const isDeferred = useStore(deferrals.offers.state, (state) => state.isDeferred);
  const presentedKeys = useRef(new Set<string>());

  const presentOffer = useEffectEvent((offer: Offer) => {
    presentedKeys.current.add(getPresentationKey(offer));
    if (pathname.endsWith(offer.incidentId)) return;
    // Otherwise each missed request would leave one more screen above the Emergency button.
    if (offers.some((candidate) => isMissedRequestOpen(candidate, pathname))) navigateBack();
    openOffer(offer);
  });

  const handleTap = useEffectEvent((target: NotificationTarget) => {
    if (target.screen === 'alert') {
      if (alertMode !== null) router.navigate('/alert', { dangerouslySingular: true });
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
  const canPresent = isSignedIn && isForeground && !isDeferred;
  useEffect(() => {
    if (!canPresent || !urgentOffer || !canInterrupt(urgentOffer, pathname, alertMode)) return;
    if (!presentedKeys.current.has(getPresentationKey(urgentOffer))) presentOffer(urgentOffer);
  }, [alertMode, canPresent, pathname, urgentOffer]);

  // Declared last, so that the tap that started the app opens on top of the most urgent offer.
  useEffect(() => services.notifier.onTap((target) => handleTap(target)), [services]);

  return null;
}
