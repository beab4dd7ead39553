import { z } from 'zod';

import { findEmergencyNumber } from '../emergency-numbers';
import {
  FIRST_NAME_MAX_LENGTH,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  NOTE_MAX_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../limits';
import { compactCode, normalizeFreeText, removeInvisibleMarks } from '../normalize-text';
import type { ErrorCode } from './errors';

const EMAIL_MAX_LENGTH = 254;

/** A field's issue message is an `ErrorCode`, so the forms and the server word it alike. */
const failWith = (code: ErrorCode): { error: ErrorCode; abort: true } => ({
  error: code,
  abort: true,
});

const countCharacters = (text: string): number => Array.from(text).length;

/** PostgreSQL stores neither NUL nor unpaired surrogates. */
const isPrintable = (text: string): boolean => !/(?!\n)[\p{Cc}\p{Cs}]/u.test(text);

const freeTextSchema = z
  .string()
  .overwrite(normalizeFreeText)
  .refine(isPrintable, failWith('text_unprintable'));

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => findEmergencyNumber(code) !== undefined, failWith('country_unknown'));

export const emailSchema = z
  .string()
  .overwrite((text) => removeInvisibleMarks(text.normalize('NFKC')).trim().toLowerCase())
  .min(1, failWith('email_required'))
  .max(EMAIL_MAX_LENGTH, failWith('email_invalid'))
  // Allows internationalised addresses, but no character that separates mail recipients.
  .regex(
    /^[\p{L}\p{N}_'+&=-]+(\.[\p{L}\p{N}_'+&=-]+)*@([\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}[\p{L}\p{N}-]+$/u,
    failWith('email_invalid'),
  );

export const signInCodeSchema = z
  .string()
  .overwrite(compactCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), failWith('sign_in_code_invalid'));

export const joinCodeSchema = z
  .string()
  .overwrite(compactCode)
  .toUpperCase()
  .length(JOIN_CODE_LENGTH, failWith('join_code_length'))
  .regex(new RegExp(`^[${JOIN_CODE_ALPHABET}]*$`), failWith('join_code_characters'));

export const firstNameSchema = freeTextSchema
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .refine((text) => removeInvisibleMarks(text).trim() !== '', failWith('first_name_required'))
  .refine(
    (text) => countCharacters(text) <= FIRST_NAME_MAX_LENGTH,
    failWith('first_name_too_long'),
  );

export const noteSchema = freeTextSchema.refine(
  (text) => countCharacters(text) <= NOTE_MAX_LENGTH,
  failWith('note_too_long'),
);

export const pushEndpointSchema = z
  .string()
  .min(1)
  .max(2048)
  .regex(/^[\x20-\x7E]*$/, failWith('text_unprintable'));
