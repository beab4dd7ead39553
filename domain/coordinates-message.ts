import { MINUTE_MS } from './duration';
import { type Coordinates, formatCoordinates, formatDegrees } from './geo';
import { CURRENT_FIX_MAX_AGE_MS } from './limits';

interface ReportedPosition extends Coordinates {
  accuracyM: number | null;
  fixAgeMs: number;
}

function describePosition(position: ReportedPosition): string {
  const { lat, lon, accuracyM, fixAgeMs } = position;
  const accuracy = accuracyM === null ? 'accuracy unknown' : `accuracy ${Math.ceil(accuracyM)} m`;
  const age =
    fixAgeMs > CURRENT_FIX_MAX_AGE_MS ? `, ${Math.ceil(fixAgeMs / MINUTE_MS)} min old` : '';
  // The link comes last and holds no comma, so no messaging app truncates it at punctuation.
  const link = `https://osm.org/?mlat=${formatDegrees(lat)}&mlon=${formatDegrees(lon)}`;
  return `${formatCoordinates(position)} (${accuracy}${age}) ${link}`;
}

/**
 * The text for the emergency centre. It is English because the reporter's language need not be the
 * dispatcher's, and ASCII so that it fits one SMS segment.
 */
export function buildCoordinatesMessage(alert: {
  isTest: boolean;
  position: ReportedPosition | null;
}): string {
  const headline = alert.isTest ? 'TEST, not an emergency.' : 'EMERGENCY, ambulance needed.';
  return alert.position === null
    ? `${headline} Position: location unavailable`
    : `${headline} Position: ${describePosition(alert.position)}`;
}
