import { SECOND_MS } from '@nearhand/domain/duration';
import { computeDistanceM } from '@nearhand/domain/geo';
import { USABLE_FIX_MAX_AGE_MS } from '@nearhand/domain/limits';

import { resolveWithin } from '@/lib/clock';
import { runSafely } from '@/services/logger';
import type { LocalNotification } from '@/services/notifier';
import type { AlertStore } from '@/stores/alert/alert-store';
import { isTestAlarm } from '@/stores/alert/running-alert';
import type { Core } from '@/stores/core';
import { findNotificationProblem } from '@/stores/permission-problems';

import type { FinishedOffer, Offer, OpenOffer } from './offer';
import type { OfferRepository } from './offer-repository';
import { findAcceptance, needsStandDown } from './offer-selectors';
import type { QuietTimeStore } from './quiet-time';

const needsNotification = (offer: Offer | undefined): boolean =>
  offer !== undefined && (offer.phase === 'offered' || needsStandDown(offer));

/** Names both the notification channel and its sound. */
const getAlarmName = ({ isTest }: Offer): 'testAlert' | 'realAlert' =>
  isTest ? 'testAlert' : 'realAlert';

function describeDistance({ language, position, services }: Core, offer: OpenOffer): string {
  const { t } = language.i18n;
  const { fix } = position.state.getState();
  if (fix === null) return t('request.realSummary');
  const { formatAge, formatDistance } = language.state.getState().formatters;
  const distance = formatDistance(computeDistanceM(fix, offer.scene));
  const fixAgeMs = services.clock.now() - fix.timestamp;
  return fixAgeMs > USABLE_FIX_MAX_AGE_MS
    ? t('request.notification.oldDistance', { distance, age: formatAge(fixAgeMs) })
    : t('request.notification.distance', { distance });
}

function buildRequestNotification(core: Core, offer: OpenOffer): LocalNotification {
  const { t } = core.language.i18n;
  const { incidentId, isTest } = offer;
  return {
    id: incidentId,
    channel: getAlarmName(offer),
    title: t(isTest ? 'request.testTitle' : 'request.realTitle'),
    body: isTest ? t('request.testSummary') : describeDistance(core, offer),
    target: { screen: 'request', incidentId },
  };
}

function buildStandDownNotification({ language }: Core, offer: FinishedOffer): LocalNotification {
  const { t } = language.i18n;
  const { incidentId, isTest, outcome } = offer;
  return {
    id: incidentId,
    channel: 'status',
    title: t(isTest ? 'navigate.standDown.testTitle' : 'navigate.standDown.title'),
    body: t(`request.outcomes.${outcome}.message`),
    target: { screen: 'navigate', incidentId },
  };
}

interface NotificationSources {
  alertStore: AlertStore;
  repository: OfferRepository;
  quietTime: QuietTimeStore;
}

/** Keeps one notification for each open offer and each unseen stand-down. */
export function startOfferNotifications(
  core: Core,
  { alertStore, repository, quietTime }: NotificationSources,
): void {
  const { language, permissions } = core;
  const { clock, haptics, lifecycle, logger, notifier, sounds } = core.services;

  /** A silent offer has no notification, and appears only in the app. */
  function isSilent({ isTest }: OpenOffer): boolean {
    const { alert } = alertStore.state.getState();
    // The alarm would drown out the user's own emergency call.
    if (alert !== null && !isTestAlarm(alert)) return true;
    const hasRealAcceptance = findAcceptance(repository.getOffers())?.isTest === false;
    return isTest && (hasRealAcceptance || quietTime.isQuiet());
  }

  /** Without the permission no notification sounds, so the open app plays the alarm itself. */
  function playFallbackAlarm(offer: OpenOffer): void {
    if (!lifecycle.isForeground() || !findNotificationProblem(permissions.state.getState())) return;
    sounds.play(getAlarmName(offer));
    haptics.play('heavy');
  }

  async function showNotification(incidentId: string): Promise<void> {
    const translation = language.waitForTranslation();
    await resolveWithin(translation, { clock, timeoutMs: SECOND_MS, fallback: undefined });

    // The offer can be answered or end during either await.
    const offer = repository.getOffer(incidentId);
    if (offer?.phase === 'offered') {
      if (isSilent(offer)) return;
      playFallbackAlarm(offer);
      await notifier.show(buildRequestNotification(core, offer));
    } else if (offer?.phase === 'finished' && offer.needsStandDown) {
      await notifier.show(buildStandDownNotification(core, offer));
    }
    if (!needsNotification(repository.getOffer(incidentId))) await notifier.dismiss(incidentId);
  }

  repository.onChange(async ({ incidentId, previous, current }) => {
    if (needsNotification(previous) === needsNotification(current)) return;
    if (previous?.phase === 'offered') sounds.stop(getAlarmName(previous));
    await runSafely(logger, 'offer_notification_failed', () =>
      needsNotification(current) ? showNotification(incidentId) : notifier.dismiss(incidentId),
    );
  });
}
