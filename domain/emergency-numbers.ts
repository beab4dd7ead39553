import table from './emergency-numbers.json';

/** A restriction on who can text the emergency service, shown with the message status. */
type SmsCondition =
  'cannotCall' | 'cannotCallIrishSim' | 'localCoverage' | 'noraApp' | 'registration';

interface EmergencyNumber {
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  /** The number for an ambulance, from a mobile phone. */
  number: string;
  smsSupported: boolean;
  /** Null exactly when `smsSupported` is false. */
  smsNumber: string | null;
  smsCondition: SmsCondition | null;
  /** Further numbers that reach help. */
  also: string[];
  confidence: 'normal' | 'low';
}

/** Dialled when the country is unknown: most mobile networks route it to an emergency centre. */
export const FALLBACK_EMERGENCY_NUMBER = '112';

export const EMERGENCY_NUMBERS = table as readonly EmergencyNumber[];

const rowsByCountry = new Map(EMERGENCY_NUMBERS.map((row) => [row.country, row]));

export function findEmergencyNumber(country: string | null): EmergencyNumber | undefined {
  return country === null ? undefined : rowsByCountry.get(country);
}

export function getAmbulanceNumber(country: string | null): string {
  return findEmergencyNumber(country)?.number ?? FALLBACK_EMERGENCY_NUMBER;
}

/** Whether `digits` is a call or text number of any country, with or without its trunk prefix. */
export function isEmergencyNumber(digits: string): boolean {
  return EMERGENCY_NUMBERS.some(({ number, smsNumber, also }) =>
    [number, smsNumber, ...also].some((listed) => listed === digits || listed === `0${digits}`),
  );
}
