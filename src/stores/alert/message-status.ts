import { findEmergencyNumber, getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';

import { isTestAlarm, type RunningAlert } from './running-alert';

export type MessageStatus =
  | 'preparing'
  | 'sending'
  | 'sent'
  | 'sentWithoutPosition'
  /** The composer opened and did not say what the user did. */
  | 'opened'
  | 'failed'
  | 'notSent'
  /** The number is not known to take texts, so nothing is sent unasked. */
  | 'unsupported';

export function getMessageRecipient({ testNumber, countryResolution }: RunningAlert): string {
  const { country } = countryResolution;
  return testNumber ?? findEmergencyNumber(country)?.smsNumber ?? getAmbulanceNumber(country);
}

function acceptsTexts(alert: RunningAlert): boolean {
  const emergencyNumber = findEmergencyNumber(alert.countryResolution.country);
  return isTestAlarm(alert) || emergencyNumber?.smsSupported === true;
}

export function getMessageStatus(alert: RunningAlert): MessageStatus {
  const { incident, composer } = alert;
  if (incident?.smsStatus === 'sent') return 'sent';
  if (composer?.result === 'sent') return composer.hasPosition ? 'sent' : 'sentWithoutPosition';
  if (composer?.result === 'unknown') return 'opened';
  if (incident?.smsStatus === 'pending' && incident.smsRoute === 'gateway') return 'sending';
  if (incident?.smsStatus === 'failed' || composer?.result === 'failed') return 'failed';
  if (!acceptsTexts(alert)) return 'unsupported';
  const isFirstAttemptRunning = alert.uploadStatus === 'pending' && alert.locationProblem === null;
  return isFirstAttemptRunning ? 'preparing' : 'notSent';
}

/** Whether the phone's composer is the only route left for the message. */
export function needsComposer(alert: RunningAlert): boolean {
  const status = getMessageStatus(alert);
  return status === 'notSent' || status === 'failed';
}
