import type { RunningAlert } from './running-alert';

type VolunteerStatus =
  | 'locating'
  | 'noPosition'
  | 'uploading'
  | 'queued'
  | 'refused'
  | 'abandoned'
  | 'noneAsked'
  | 'noneAccepted'
  | 'accepted';

/** What the phone knows about volunteers. Only a stored incident lets it claim that any was asked. */
export function getVolunteerStatus(alert: RunningAlert): VolunteerStatus {
  const { incident, uploadStatus } = alert;
  if (incident !== null) {
    if (incident.acceptedCount > 0) return 'accepted';
    return incident.askedCount > 0 ? 'noneAccepted' : 'noneAsked';
  }
  if (uploadStatus === 'queued' || uploadStatus === 'refused' || uploadStatus === 'abandoned') {
    return uploadStatus;
  }
  if (alert.position !== null) return 'uploading';
  return alert.locationProblem === null ? 'locating' : 'noPosition';
}
