import { z } from 'zod';

/** Every error code with its HTTP status and English message. The app translates by code. */
export const API_ERRORS = {
  invalid_input: { status: 400, message: 'The request is not valid.' },
  email_required: { status: 400, message: 'Enter your e-mail address.' },
  email_invalid: { status: 400, message: 'Enter an e-mail address like name@example.org.' },
  sign_in_code_invalid: { status: 400, message: 'The sign-in code has 6 digits.' },
  first_name_required: { status: 400, message: 'Enter your first name.' },
  first_name_too_long: { status: 400, message: 'A first name has at most 30 characters.' },
  note_too_long: { status: 400, message: 'A note has at most 200 characters.' },
  text_unprintable: { status: 400, message: 'The text contains an unprintable character.' },
  join_code_length: { status: 400, message: 'A group code has 6 characters.' },
  join_code_characters: {
    status: 400,
    message: 'A group code has only letters and digits, and never 0, 1, I, L or O.',
  },
  country_unknown: { status: 400, message: 'The country is not a known two-letter ISO code.' },
  test_number_emergency: { status: 400, message: 'An emergency number cannot be a test number.' },
  test_number_extension: { status: 400, message: 'Enter the number without an extension.' },
  test_number_not_international: {
    status: 400,
    message: 'Start the number with + and its country code.',
  },
  test_number_invalid: { status: 400, message: 'This is not a complete, valid phone number.' },
  position_required: { status: 400, message: 'Accepting a real alert requires your position.' },
  unauthorized: { status: 401, message: 'Sign in again.' },
  sign_in_code_wrong: { status: 401, message: 'The code is wrong or has expired.' },
  forbidden: { status: 403, message: 'You are not allowed to do this.' },
  account_suspended: { status: 403, message: 'This account is suspended.' },
  own_incident: { status: 403, message: 'You cannot respond to your own alert.' },
  too_far: { status: 403, message: 'You are more than 15 km from the emergency.' },
  not_found: { status: 404, message: 'Not found.' },
  join_code_unknown: { status: 404, message: 'No test group has this code.' },
  own_group: { status: 409, message: 'This is the code of your own test group.' },
  group_full: { status: 409, message: 'This test group already has 200 members.' },
  test_number_missing: { status: 409, message: 'Set a test number in Settings.' },
  incident_id_taken: { status: 409, message: 'Another incident already has this id.' },
  incident_active: { status: 409, message: 'This alert is still running.' },
  incident_ended: { status: 409, message: 'This alert has ended.' },
  offer_expired: { status: 409, message: 'This request is more than 10 minutes old.' },
  already_responding: { status: 409, message: 'You are already responding to another alert.' },
  already_accepted: { status: 409, message: 'You have accepted this request. Withdraw instead.' },
  not_accepted: { status: 409, message: 'You have not accepted this request.' },
  body_too_large: { status: 413, message: 'The request body is larger than 16 KB.' },
  rate_limited: { status: 429, message: 'Too many attempts. Try again later.' },
  internal_error: { status: 500, message: 'The server failed to handle the request.' },
  database_unavailable: { status: 503, message: 'The database is unavailable. Try again.' },
  mail_unavailable: { status: 503, message: 'The e-mail could not be sent. Try again.' },
} as const;

export type ErrorCode = keyof typeof API_ERRORS;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(API_ERRORS, value);
}

/** `code` is any string, so that an older app can read a newer server's errors. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
