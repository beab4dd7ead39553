import {
  FALLBACK_EMERGENCY_NUMBER,
  findEmergencyNumber,
  getAmbulanceNumber,
} from '@nearhand/domain/emergency-numbers';

import type { RunningAlert } from './running-alert';

interface CallNumbers {
  primary: string;
  /** Differing numbers of the countries at or near the position: a border, or an override. */
  nearby: { country: string; number: string }[];
  /** Further numbers of the primary number's country. */
  alternatives: string[];
}

/** Every number that an alert may call. A test alarm has only its test number. */
export function listCallNumbers({ testNumber, countryResolution }: RunningAlert): CallNumbers {
  if (testNumber !== null) return { primary: testNumber, nearby: [], alternatives: [] };

  const primary = getAmbulanceNumber(countryResolution.country);
  const listedNumbers = new Set([primary]);
  const nearby: CallNumbers['nearby'] = [];
  for (const country of countryResolution.nearbyCountries) {
    const number = getAmbulanceNumber(country);
    if (!listedNumbers.has(number)) nearby.push({ country, number });
    listedNumbers.add(number);
  }

  const row = findEmergencyNumber(countryResolution.country);
  const candidates = new Set(row?.also);
  if (row?.confidence === 'low') candidates.add(FALLBACK_EMERGENCY_NUMBER);
  const alternatives = [...candidates].filter((number) => !listedNumbers.has(number));
  return { primary, nearby, alternatives };
}
