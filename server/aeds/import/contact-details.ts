const EMAIL_OR_URL_PATTERN =
  /(?<![^\s(<:,;])[^\s(<:,;@]+@[^\s)>,;]+|(?:https?:\/\/|www\.)[^\s)>]+/gi;
const DIGIT_GROUPS_PATTERN = /(?:\(\+?\d+\)|\+?\d)(?:[ ./\p{Pd}]{0,3}(?:\(\d+\)|\d))+/gu;
const PHONE_NUMBER_MIN_DIGITS = 7;

const TIME = String.raw`(?:[01]?\d|2[0-4])(?:\.[0-5]\d|00|15|30|45|59)?`;
const DAY_AND_MONTH = String.raw`[0-3]?\d[./][01]?\d`;
const YEAR = String.raw`(?:19|20)\d\d`;
const DASH = String.raw` ?\p{Pd} ?`;

/** Digit groups that a responder needs and that look like a phone number. */
const LOOKALIKES = {
  timeRange: `${TIME}${DASH}${TIME}`,
  isoDate: String.raw`${YEAR}-[01]\d-[0-3]\d`,
  date: `${DAY_AND_MONTH}[./]${YEAR}`,
  season: `${DAY_AND_MONTH}[.]?${DASH}${DAY_AND_MONTH}`,
  houseNumberAndPostcode: String.raw`^[1-9]\d{0,2} \d{5}$`,
};
const LOOKALIKE_PATTERN = new RegExp(
  String.raw`(?<!\d)(?:${Object.values(LOOKALIKES).join('|')})(?!\d)`,
  'gu',
);

const countDigits = (text: string): number => text.replace(/\D/g, '').length;

function isPhoneNumber(digitGroups: string): boolean {
  if (countDigits(digitGroups) < PHONE_NUMBER_MIN_DIGITS) return false;
  // Two digits may remain of an adjacent time, as in `2026-03-01 08:00`.
  return countDigits(digitGroups.replace(LOOKALIKE_PATTERN, '')) > 2;
}

/** Replaces e-mail addresses, web addresses and phone numbers in free text with an ellipsis. */
export function removeContactDetails(text: string): string {
  return text
    .replace(EMAIL_OR_URL_PATTERN, '…')
    .replace(DIGIT_GROUPS_PATTERN, (match) => (isPhoneNumber(match) ? '…' : match));
}
